import type {SkippedItems} from './import/SkipLog';

export type ColumnName = 'lat' | 'lon' | 'depth';

/** A format that is recognised, but not read. */
export type ForeignFormat =
  | 'garminAdm'
  | 'garminFit'
  | 'garminQdc'
  | 'garminRsd'
  | 'humminbirdDat'
  | 'humminbirdHwr'
  | 'lowranceSlg'
  | 'lowranceUsr';

/** Why a file or an operation was refused, with the values that the message names. */
export type Refusal =
  | {
      reason: 'fileTooLarge' | 'logTooLarge' | 'archiveTooLarge';
      limitBytes: number;
    }
  | {
      reason:
        | 'tooManySoundings'
        | 'tooManyRecords'
        | 'tooManyAreas'
        | 'tooManyPoints'
        | 'tooManyWaters'
        | 'tooManyFiles';
      limit: number;
    }
  | {reason: 'foreignFormat'; format: ForeignFormat}
  | {
      reason: 'sharedWater';
      problem:
        | 'newer'
        | 'truncated'
        | 'corrupt'
        | 'notAlone'
        | 'notBackup'
        | 'tooLarge'
        | 'empty';
    }
  | {reason: 'missingColumn'; column: ColumnName}
  | {reason: 'duplicateColumn'; first: string; second: string}
  | {reason: 'unknownDepthUnit' | 'projectedCoordinates'; header: string}
  | {reason: 'malformedXml' | 'unclosedQuote'; line: number}
  | {reason: 'mixedDepthSigns'; positiveCount: number; negativeCount: number}
  | {reason: 'nothingFound'; skipped: SkippedItems | null}
  | {
      reason:
        | 'emptyFile'
        | 'notUtf8'
        | 'archive'
        | 'damagedArchive'
        | 'protectedArchive'
        | 'damagedLog'
        | 'noDownwardBeam'
        | 'echoesAlone'
        | 'malformedJson'
        | 'tooDeeplyNested'
        | 'elementTooLarge'
        | 'positiveElevations'
        | 'catchLog'
        | 'unknownFormat'
        | 'missingHeader'
        | 'backupFile'
        | 'nothingToExport'
        | 'notBackup'
        | 'newerBackup'
        | 'truncatedBackup'
        | 'corruptBackup'
        | 'recording'
        | 'mission'
        | 'firmwareUpdate';
    };

export class TransferError extends Error {
  constructor(
    readonly refusal: Refusal,
    options?: ErrorOptions,
  ) {
    super(`Transfer refused: ${JSON.stringify(refusal)}`, options);
  }
}
