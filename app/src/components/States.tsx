import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { DimensionValue } from 'react-native';
import { failedWith, isFinal, messageOf } from '../api/errors';
import { isWithdrawn } from '../api/queryClient';
import { t } from '../i18n';
import { Button } from './Button';
import type { ButtonProps } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Column, Row } from './Layout';
import { useStyles } from './Page.styles';
import { Text } from './Text';

export interface EmptyStateProps {
  icon?: IconName;
  title?: string;
  hint?: string;
  action?: ButtonProps;
}

export function EmptyState({
  icon = 'file-tray-outline',
  title = t('common.empty'),
  hint,
  action,
}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Column align="center" gap="md" padding="xxl">
      <View style={styles.emblem}>
        <Icon name={icon} size={32} color="accent" />
      </View>
      <Text variant="heading" centered>
        {title}
      </Text>
      {hint !== undefined && (
        <Text variant="small" color="muted" centered>
          {hint}
        </Text>
      )}
      {action && <Button {...action} />}
    </Column>
  );
}

export const ErrorState = ({ error, retry }: { error: unknown; retry: () => unknown }) => (
  <View testID="failure">
    <EmptyState
      icon={failedWith(error, 'offline') ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={messageOf(error)}
      action={
        isFinal(error) ? undefined : { kind: 'secondary', label: t('common.retry'), onPress: retry }
      }
    />
  </View>
);

/** A grey stand-in for one line or picture. */
export function Bone({ width, height = 14 }: { width: DimensionValue; height?: number }) {
  return <View style={[useStyles().bone, { width, height }]} />;
}

export const CardSkeleton = () => (
  <Card>
    <Row gap="md">
      <Bone width={36} height={36} />
      <Column grow gap="sm">
        <Bone width="70%" />
        <Bone width="40%" height={10} />
      </Column>
    </Row>
  </Card>
);

export const Skeletons = ({ of = <CardSkeleton /> }: { of?: ReactNode }) => (
  <Column role="progressbar" aria-label={t('common.loading')} gap="sm">
    {[1, 0.8, 0.6, 0.4].map((opacity) => (
      <View key={opacity} style={{ opacity }}>
        {of}
      </View>
    ))}
  </Column>
);

interface LoadedProps<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or the skeleton or error that stands in for it. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: LoadedProps<Data>) {
  if (data !== undefined && !isWithdrawn(error)) return children(data);
  return error ? <ErrorState error={error} retry={refetch} /> : <Skeletons />;
}
