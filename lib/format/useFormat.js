import { useTranslation } from 'react-i18next';
import { createFormat } from './createFormat';

const formats = {};

export function useFormat() {
  const { i18n } = useTranslation();
  return formatFor(i18n);
}

function formatFor(i18n) {
  formats[i18n.language] ??= createFormat(i18n.getFixedT(i18n.language), i18n.language);
  return formats[i18n.language];
}
