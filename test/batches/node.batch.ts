import {describeBatch} from './describeBatch';

describeBatch('node');
