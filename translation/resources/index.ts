import {de} from './de';
import {en, type Translation} from './en';
import {es} from './es';
import {fr} from './fr';
import {it} from './it';
import {nl} from './nl';

export const TRANSLATIONS: Record<string, Translation> = {
  en,
  de,
  fr,
  it,
  es,
  nl,
};
