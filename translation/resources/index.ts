import {en, type Translation} from './en';

export const TRANSLATIONS: Record<string, Translation> = {en};
