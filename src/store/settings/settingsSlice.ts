import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { getExclusionKey, type ExclusionFilter } from '../../domain/exclusionFilter';
import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings';
import { storedStateLoaded } from '../actions';

function getOtherFilters(settings: Settings, filter: ExclusionFilter): ExclusionFilter[] {
  const key = getExclusionKey(filter);
  return settings.exclusionFilters.filter((candidate) => getExclusionKey(candidate) !== key);
}

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged(
      settings,
      { payload }: PayloadAction<Partial<Omit<Settings, 'exclusionFilters'>>>,
    ) {
      Object.assign(settings, payload);
    },
    exclusionFilterAdded(settings, { payload: filter }: PayloadAction<ExclusionFilter>) {
      settings.exclusionFilters = [...getOtherFilters(settings, filter), filter];
    },
    exclusionFilterRemoved(settings, { payload: filter }: PayloadAction<ExclusionFilter>) {
      settings.exclusionFilters = getOtherFilters(settings, filter);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(storedStateLoaded, (_settings, { payload }) => payload.stored.settings),
  selectors: { selectSettings: (settings) => settings },
});

export const { settingsChanged, exclusionFilterAdded, exclusionFilterRemoved } =
  settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
export const settingsReducer = settingsSlice.reducer;
