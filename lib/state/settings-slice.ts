import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Place } from '@/lib/places/place';
import { buildDefaultSettings, type Settings } from '@/lib/settings/settings';

import { hydrateState } from './actions';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: buildDefaultSettings('en'),
  reducers: {
    updateSettings(settings, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, payload);
    },
    setPlace(settings, { payload }: PayloadAction<Place>) {
      settings.place = payload;
      settings.isWelcomeDismissed = true;
    },
  },
  extraReducers: (builder) => builder.addCase(hydrateState, (_, { payload }) => payload.settings),
});

export const { updateSettings, setPlace } = settingsSlice.actions;
