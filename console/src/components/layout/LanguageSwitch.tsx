import { LANGUAGE_NAMES } from '@okolo/common/localized';
import { Languages } from 'lucide-react';

import { useConsoleLanguage } from '../../hooks/useFormat';
import { changeLanguage } from '../../i18n';

export function LanguageSwitch({ className }: { className: string }) {
  const otherLanguage = useConsoleLanguage() === 'pl' ? 'en' : 'pl';
  return (
    <button
      type="button"
      className={className}
      lang={otherLanguage}
      onClick={() => changeLanguage(otherLanguage)}
    >
      <Languages size={18} />
      {LANGUAGE_NAMES[otherLanguage]}
    </button>
  );
}
