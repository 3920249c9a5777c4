import {describeBatch} from './describeBatch';

describeBatch({projectName: 'react-native', batchIndex: 0, batchCount: 2});
