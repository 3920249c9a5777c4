import {describeBatch} from './describeBatch';

describeBatch({projectName: 'react-native', batchIndex: 1, batchCount: 2});
