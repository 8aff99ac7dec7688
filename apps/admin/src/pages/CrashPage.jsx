import { Button, Container } from '@mantine/core';
import { Failure } from '../components/Failure.jsx';
import { useWords } from '../locales/useWords.js';

export function CrashPage() {
  const { t } = useWords();
  return (
    <Container component="main" py="xl">
      <Failure error={{ code: 'crash' }}>
        <Button onClick={() => location.reload()}>{t('retry')}</Button>
      </Failure>
    </Container>
  );
}
