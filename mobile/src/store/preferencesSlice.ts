import type { Governorate } from '@nahar/shared/geography/governorates';
import type { Language } from '@nahar/shared/language';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountApi } from '../api/accountApi';
import { signedIn, signedOut } from './sessionSlice';

export const THEME_MODES = ['dark', 'light', 'system'] as const;
type ThemeMode = (typeof THEME_MODES)[number];

interface PreferencesState {
  language: Language;
  theme: ThemeMode;
  /** The "deliver to" governorate. */
  governorate: Governorate | null;
  pushPermission: 'undetermined' | 'granted' | 'denied';
}

const initialState: PreferencesState = {
  language: 'ar',
  theme: 'dark',
  governorate: null,
  pushPermission: 'undetermined',
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageChosen(state, { payload }: PayloadAction<Language>) {
      state.language = payload;
    },
    themeChosen(state, { payload }: PayloadAction<ThemeMode>) {
      state.theme = payload;
    },
    governorateChosen(state, { payload }: PayloadAction<Governorate | null>) {
      state.governorate = payload;
    },
    pushPermissionAnswered(state, { payload: granted }: PayloadAction<boolean>) {
      state.pushPermission = granted ? 'granted' : 'denied';
    },
  },
  extraReducers(builder) {
    builder
      .addCase(signedIn, (state, { payload: user }) => {
        state.governorate ??= user.governorate;
      })
      .addCase(signedOut, (state) => {
        state.governorate = null;
      })
      .addMatcher(accountApi.endpoints.updateUser.matchFulfilled, (state, { meta }) => {
        state.governorate = meta.arg.originalArgs.governorate ?? state.governorate;
      });
  },
  selectors: {
    selectLanguage: (state) => state.language,
    selectThemeMode: (state) => state.theme,
    selectGovernorate: (state) => state.governorate,
    selectPushPermission: (state) => state.pushPermission,
  },
});

export const { languageChosen, themeChosen, governorateChosen, pushPermissionAnswered } =
  preferencesSlice.actions;
export const { selectLanguage, selectThemeMode, selectGovernorate, selectPushPermission } =
  preferencesSlice.selectors;
