import { createAction, createSlice } from '@reduxjs/toolkit';
import { BACKUP_STATUSES } from '../../config/syncModel';
import { hydrateStore } from '../lifecycleSlice';
import { setAccount } from './accountSlice';

/** Starts a backup run as soon as one is allowed. */
export const requestBackup = createAction('backup/requestBackup');

const INITIAL_STATE = {
  status: BACKUP_STATUSES.idle,
  restoredCount: 0,
  // The first run after a launch, a sign-in or "Back up now" compares every record with the server's index.
  isComparisonDue: true,
  // It also retries rejected sessions and repairs unreadable events, but after a launch only if the last restore is unfinished.
  isRepairDue: true,
  // The sessions that the server held and the phone lacked at the last comparison.
  missingIds: [],
  isDeletingCloudData: false,
};

const backupSlice = createSlice({
  name: 'backup',
  initialState: INITIAL_STATE,
  reducers: {
    requestManualBackup(state) {
      state.isComparisonDue = true;
      state.isRepairDue = true;
    },
    startBackupRun(state) {
      state.status = BACKUP_STATUSES.running;
      state.restoredCount = 0;
    },
    finishRepair(state) {
      state.isRepairDue = false;
    },
    setMissingIds(state, { payload: missingIds }) {
      state.missingIds = missingIds;
    },
    finishComparison(state) {
      state.isComparisonDue = false;
      state.missingIds = [];
    },
    countRestoredSession(state) {
      state.restoredCount += 1;
    },
    finishBackupRun(state, { payload: status }) {
      state.status = status;
    },
    setDeletingCloudData(state, { payload: isDeletingCloudData }) {
      state.isDeletingCloudData = isDeletingCloudData;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(setAccount, () => INITIAL_STATE)
      .addCase(hydrateStore, (state, { payload }) => {
        state.isRepairDue = payload.account.hasPendingDownloads;
      }),
});

export const backupReducer = backupSlice.reducer;
export const {
  requestManualBackup,
  startBackupRun,
  finishRepair,
  setMissingIds,
  finishComparison,
  countRestoredSession,
  finishBackupRun,
  setDeletingCloudData,
} = backupSlice.actions;

export const selectBackup = (state) => state.backup;

export const selectIsBackupRunning = (state) => state.backup.status === BACKUP_STATUSES.running;

export const selectIsDeletingCloudData = (state) => state.backup.isDeletingCloudData;
