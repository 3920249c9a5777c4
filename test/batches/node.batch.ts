import {describeBatch} from './describeBatch';

describeBatch({projectName: 'node'});
