import {useState} from 'react';
import {shallow} from 'zustand/shallow';

import {
  applyCatchEdits,
  type CatchForm,
  type CatchFormError,
  toCatchForm,
} from '../../../../models/catchForm';
import type {CatchRecord} from '../../../../models/catchRecord';
import {useFormatter} from '../../../generic/hooks/useFormatter';

interface CatchFormState {
  form: CatchForm;
  /** It may be saved only while `errors` is empty. */
  record: CatchRecord;
  errors: CatchFormError[];
  isChanged: boolean;
  /** For the fields that are typed in. */
  updateForm(changes: Partial<CatchForm>): void;
  /** For the values that are chosen. */
  updateRecord(changes: Partial<CatchRecord>): void;
}

export function useCatchForm(initial: CatchRecord): CatchFormState {
  const formatter = useFormatter();
  const {units} = formatter;
  const [choices, setChoices] = useState<Partial<CatchRecord>>({});
  const [edits, setEdits] = useState<Partial<CatchForm>>({});
  const [editedAtMs, setEditedAtMs] = useState(0);
  const base = {...initial, ...choices};
  const {record, errors} = applyCatchEdits(base, edits, units, editedAtMs);
  return {
    form: {
      ...toCatchForm(base, units, (value, fractionDigits) =>
        formatter.formatNumber(value, fractionDigits, false),
      ),
      ...edits,
    },
    record,
    errors,
    isChanged: errors.length > 0 || !shallow(record, initial),
    updateForm: changes => {
      setEdits(current => ({...current, ...changes}));
      setEditedAtMs(Date.now());
    },
    updateRecord: changes => setChoices(current => ({...current, ...changes})),
  };
}
