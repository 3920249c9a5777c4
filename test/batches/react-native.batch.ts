import {describeBatch} from './describeBatch';

describeBatch('react-native');
