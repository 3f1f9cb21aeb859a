import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TRIAL_DAYS, type Account } from '../../../../protocol/account';
import { formatDate } from '../../../domain/format/formatTime';
import { colors } from '../../../domain/overlay/colors';
import { convertEpochToLocalMs } from '../../../domain/time/localTimestamp';
import { getRemainingDayCount } from '../../../domain/vehicleData/remainingAccess';
import { useServices } from '../../../services/services';
import { AppText } from '../../../ui/AppText';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ProgressBar } from '../../../ui/ProgressBar';
import { spacing } from '../../../ui/tokens';
import { useSupportLink } from '../useSupportLink';
import { describeAccess } from './describeAccess';

export function AccessCard({ account }: { account: Account }): ReactNode {
  const currentEpochMs = useServices().clock.getEpochMs();
  const openSupportLink = useSupportLink();
  const { hasEnded, title } = describeAccess(account, currentEpochMs);
  const isTrial = !hasEnded && account.accessStatus === 'trial';
  const endDateText = formatDate(convertEpochToLocalMs(account.accessEndsAt));

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="titleLarge">
        {title}
      </AppText>
      {isTrial && (
        <ProgressBar
          accessibilityLabel="Trial remaining"
          fraction={getRemainingDayCount(account.accessEndsAt, currentEpochMs) / TRIAL_DAYS}
        />
      )}
      <AppText variant="footnote" color={colors.textSecondary}>
        {hasEnded
          ? `Your access ended on ${endDateText}. Events you opened before keep their values, and your logger can keep uploading.`
          : `Your ${isTrial ? 'free trial' : 'access'} ends on ${endDateText}.`}
      </AppText>
      {hasEnded && openSupportLink && (
        <Button label="Ask support for more time" isCompact onPress={openSupportLink} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.row } });
