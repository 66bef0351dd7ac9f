import type { IconName } from './icons/glyphs';

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
}

/** The props that every single-choice input takes. */
export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | '' | null | undefined;
  onChange: (value: Value) => void;
  hideLabel?: boolean;
  error?: string;
  disabled?: boolean;
}

export interface NavigationItem {
  key: string;
  label: string;
  icon: IconName;
  activeIcon?: IconName;
  count?: number;
  active?: boolean;
  onPress: () => void;
}
