import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layoutStyles } from '../styles/layout.styles';
import { Card } from './Card';
import { Skeleton } from './Skeleton';

const LINE_WIDTHS = ['45%', '80%', '60%'];

const indices = (length) => Array.from({ length }, (_, index) => index);

export function CardSkeleton({ count = 3, lines = 3, ...props }) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={layoutStyles.stack}
      {...props}
    >
      {indices(count).map((card) => (
        <Card key={card}>
          {indices(lines).map((line) => (
            <Skeleton key={line} width={LINE_WIDTHS[line % LINE_WIDTHS.length]} />
          ))}
        </Card>
      ))}
    </View>
  );
}
