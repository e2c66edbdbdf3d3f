import { createSlice } from '@reduxjs/toolkit';

import type { AlertRecord } from '@/lib/alerts/alert-records';

import { hydrateState, recordAlerts } from './actions';

const initialState: AlertRecord[] = [];

export const alertRecordsSlice = createSlice({
  name: 'alertRecords',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(hydrateState, (_, { payload }) => payload.alertRecords)
      .addCase(recordAlerts, (records, { payload }) => {
        const nextRecords = [...payload.deliveredRecords, ...payload.pendingRecords];
        // An unchanged reference causes no storage write.
        return JSON.stringify(nextRecords) === JSON.stringify(records) ? records : nextRecords;
      }),
});
