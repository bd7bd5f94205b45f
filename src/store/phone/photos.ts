import { settingsChanged } from '../settingsSlice';
import type { AppThunk } from '../storeTypes';
import { phoneUpdated } from './phoneSlice';

/** Resolves to true once the photo is in the library. */
function savePhoto(uri: string): AppThunk<Promise<boolean>> {
  return async (_dispatch, _getState, { photoLibrary, crashReporter }) => {
    try {
      await photoLibrary.savePhoto(uri);
      return true;
    } catch (error) {
      crashReporter.captureError(error);
      return false;
    }
  };
}

function capturePhoto(): AppThunk<Promise<string | null>> {
  return async (dispatch, _, { phoneCamera, crashReporter }) => {
    try {
      const uri = await phoneCamera.capturePhoto();
      dispatch(phoneUpdated({ lastPhotoUri: uri, shotProblem: null }));
      return uri;
    } catch (error) {
      crashReporter.captureError(error);
      dispatch(phoneUpdated({ shotProblem: 'captureFailed' }));
      return null;
    }
  };
}

/** Takes a photo with the phone camera and saves it. One that cannot be saved is kept for a retry. */
export function takePhoto(onCapture?: () => void): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const uri = await dispatch(capturePhoto());
    if (uri === null) return;
    onCapture?.();
    if (await dispatch(savePhoto(uri))) return;
    dispatch(settingsChanged({ unsavedPhotoUris: [...getState().settings.unsavedPhotoUris, uri] }));
  };
}

export function retryPhotoSaves(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().phone.isRetryingSaves) return;
    dispatch(phoneUpdated({ isRetryingSaves: true }));
    for (const uri of getState().settings.unsavedPhotoUris) {
      if (!(await dispatch(savePhoto(uri)))) continue;
      const unsavedPhotoUris = getState().settings.unsavedPhotoUris.filter(
        (other) => other !== uri,
      );
      dispatch(settingsChanged({ unsavedPhotoUris }));
    }
    dispatch(phoneUpdated({ isRetryingSaves: false }));
  };
}
