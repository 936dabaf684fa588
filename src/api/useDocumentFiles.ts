import {useFocusEffect} from '@react-navigation/native';
import {useQuery} from '@tanstack/react-query';
import {useCallback} from 'react';

import type {StoredFile} from '@/platform/FileStorage';
import {usePlatformServices} from '@/platform/PlatformServicesContext';

import {listDocumentFiles} from './documentStore';

/** The stored PDFs, listed again whenever the screen regains focus. */
export function useDocumentFiles(): StoredFile[] {
  const {fileStorage} = usePlatformServices();
  const {data, refetch} = useQuery({
    queryKey: ['documentFiles'],
    queryFn: () => listDocumentFiles(fileStorage),
  });

  useFocusEffect(
    useCallback(() => {
      void refetch();
    }, [refetch]),
  );
  return data ?? [];
}
