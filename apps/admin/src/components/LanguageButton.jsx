import { Button } from '@mantine/core';
import { useTranslation } from 'react-i18next';

export function LanguageButton() {
  const { t, i18n } = useTranslation();
  const other = i18n.resolvedLanguage === 'ko' ? 'en' : 'ko';
  return (
    <Button px="sm" lang={other} onClick={() => i18n.changeLanguage(other)}>
      {t('languageName', { lng: other })}
    </Button>
  );
}
