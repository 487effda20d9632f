import { perfumeValues } from '../../domain/forms/perfumeForm';
import { explain, ImportError } from '../../domain/import/importError';
import { readReply } from '../../domain/import/readReply';
import { MAX_IMPORT_BYTES, TOO_LARGE } from '../../domain/import/sizeLimit';
import { newId } from '../fresh';
import { draftChanged } from '../slices/draftsSlice';
import {
  extractStarted,
  importFailed,
  perfumesFound,
  previewAccepted,
  selectImporter,
  selectPreview,
  sourceChanged,
} from '../slices/importerSlice';
import type { AppThunk } from '../store';
import { readConnection } from './assistant';

export const extractDescription =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { connectExtractor }) => {
    const mode = 'description';
    const { requestId: underWay, sources } = selectImporter(getState());
    if (underWay) {
      return;
    }

    const requestId = newId();
    dispatch(extractStarted(requestId));
    const outcome = await dispatch(readConnection())
      .then(connection => {
        if (!connection) {
          throw new ImportError(
            'Your key is gone. Enter it again in Settings.',
          );
        }
        return connectExtractor(connection).extract(sources[mode].text);
      })
      .then(
        found => perfumesFound({ mode, found }),
        error => importFailed({ mode, problem: explain(error) }),
      );
    if (selectImporter(getState()).requestId === requestId) {
      dispatch(outcome);
    }
  };

const jsonFailed = (problem: string) => importFailed({ mode: 'json', problem });

export const previewJson = (): AppThunk => (dispatch, getState) => {
  try {
    const found = readReply(selectImporter(getState()).sources.json.text);
    dispatch(perfumesFound({ mode: 'json', found }));
  } catch (error) {
    dispatch(jsonFailed(explain(error)));
  }
};

export const previewFile =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _, { documents }) => {
    const file = await documents.pick(MAX_IMPORT_BYTES).catch(() => undefined);
    if (!file) {
      dispatch(jsonFailed('The file could not be read. Choose a text file.'));
    } else if (file.outcome === 'tooLarge') {
      dispatch(jsonFailed(TOO_LARGE));
    } else if (file.outcome === 'picked') {
      dispatch(sourceChanged({ mode: 'json', text: file.text }));
      dispatch(previewJson());
    }
  };

/** Moves the preview into an unsaved Editor form, and gives that form's id. */
export const acceptPreview =
  (): AppThunk<string | undefined> => (dispatch, getState) => {
    const values = selectPreview(getState())?.values;
    if (values) {
      const id = newId();
      const initial = perfumeValues();
      dispatch(
        draftChanged({ kind: 'perfume', id, initial, values, errors: {} }),
      );
      dispatch(previewAccepted());
      return id;
    }
  };
