import {useState} from 'react';

import {
  assertFileSize,
  getImportProblem,
  type FileRoute,
  type ImportProblem,
} from '@/domain/flightPlan/flightPlan';
import {parseFlightPlan} from '@/domain/flightPlan/parseFlightPlan';
import {usePlatformServices} from '@/platform/PlatformServicesContext';

export type FlightPlanFileState =
  | {status: 'none'}
  | {status: 'reading'}
  | {status: 'failed'; problem: ImportProblem}
  | {status: 'parsed'; fileName: string; routes: FileRoute[]};

export function useFlightPlanFile(): {
  file: FlightPlanFileState;
  chooseFile: () => Promise<void>;
} {
  const {pickFile} = usePlatformServices();
  const [file, setFile] = useState<FlightPlanFileState>({status: 'none'});

  async function chooseFile(): Promise<void> {
    try {
      const pickedFile = await pickFile();
      if (pickedFile === null) {
        return;
      }
      assertFileSize(pickedFile.sizeBytes);
      setFile({status: 'reading'});
      setFile({
        status: 'parsed',
        fileName: pickedFile.name,
        routes: parseFlightPlan(await pickedFile.readBytes()),
      });
    } catch (error) {
      setFile({status: 'failed', problem: getImportProblem(error)});
    }
  }

  return {file, chooseFile};
}
