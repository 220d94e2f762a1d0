import { useTranslation } from 'react-i18next';
import { resolveLanguage } from '../utils/locale';

export function useLanguage() {
  return resolveLanguage(useTranslation().i18n.language);
}
