import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';

import {useServices} from '../generic/hooks/useServices';

/** Shows each file that another app opens on an Import screen of its own, so a form or an import in progress is kept below it. */
export function useOpenedDocuments(): void {
  const {documents} = useServices().adapters;
  const navigation = useNavigation();
  useEffect(
    () =>
      documents.onOpen(documentUrl =>
        navigation.dispatch(StackActions.push('Import', {documentUrl})),
      ),
    [documents, navigation],
  );
}
