import type {ColorToken} from './colors';

export type Tone = 'neutral' | 'brand' | 'success' | 'caution' | 'danger';

export const TONE_TOKENS: Record<
  Tone,
  {content: ColorToken; tint: ColorToken}
> = {
  neutral: {content: 'secondary', tint: 'neutralTint'},
  brand: {content: 'brand', tint: 'brandTint'},
  success: {content: 'success', tint: 'successTint'},
  caution: {content: 'caution', tint: 'cautionTint'},
  danger: {content: 'danger', tint: 'dangerTint'},
};
