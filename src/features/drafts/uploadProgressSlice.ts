import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {uploadStarted} from './photoDraftsSlice';

/**
 * The progress of the running upload. It is apart from the drafts, so that a progress event
 * reaches neither redux-persist nor the forms that select them.
 */
export const uploadProgressSlice = createSlice({
  name: 'uploadProgress',
  initialState: {percent: 0},
  reducers: {
    uploadProgressed(state, {payload: fraction}: PayloadAction<number>) {
      state.percent = Math.floor(fraction * 100);
    },
  },
  extraReducers: builder => builder.addCase(uploadStarted, () => ({percent: 0})),
});

export const {uploadProgressed} = uploadProgressSlice.actions;
