import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/hooks/useServices';
import { useVoices } from '@/hooks/useVoices';
import { getLanguageName, getRegion } from '@/services/voice/voices';

import { CardGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

interface LanguageSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function LanguageSheet({ isOpen, onClose }: LanguageSheetProps): ReactElement {
  const { t } = useTranslation('voice');
  const { preferences } = useServices();
  const { languages, language: currentLanguage } = useVoices();
  const options = languages.includes(currentLanguage) ? languages : [currentLanguage, ...languages];

  function chooseLanguage(language: string): void {
    preferences.setState({ language });
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} title={t('settings.language')} onClose={onClose}>
      <CardGroup>
        {options.map((language) => (
          <ListRow
            key={language}
            title={getLanguageName(language)}
            value={getRegion(language)}
            isChecked={language === currentLanguage}
            onPress={() => chooseLanguage(language)}
          />
        ))}
      </CardGroup>
    </Sheet>
  );
}
