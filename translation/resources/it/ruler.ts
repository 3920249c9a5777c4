import type {Translation} from '../en';

export const ruler: Translation['ruler'] = {
  title: 'Righello',
  measureFromHere: 'Misura da qui',
  measureToSpot: 'Righello e sezione',
  hint: 'Trascina B sull’acqua o tocca dove deve finire la linea.',
  end: 'Estremità {{letter}} del righello',
  cursor: 'Cursore sul righello',
  cursorAt: 'Cursore {{length}}',
  swapEnds: 'Scambia A e B',
  moveEnd: 'Sposta B sul mirino',
  chart: 'Sezione da A a B',
  unsurveyed: 'Non rilevato',
  estimatedDepth: 'Circa {{depth}}',
};
