import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../state/connection-slice';
import { selectDetachedRequest } from '../state/core-state';
import { useOldestDataTimeMs } from './data-time';
import { DataTimeLabel } from './data-time-label';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { CONTENT_WIDTH_STYLE, createStyles, SPACING } from './theme';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  accessory?: ReactNode;
}

function Banner({ icon, message, accessory }: BannerProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.banner}>
      <Row style={styles.content}>
        <Icon icon={icon} color="warning" size={18} />
        <Text role="alert" aria-live="polite" variant="detailStrong" color="warning" isFlexible>
          {message}
        </Text>
        {accessory}
      </Row>
    </View>
  );
}

/** Says that the app is offline, how old the screen's data is, and that a lost response is still being checked. */
export function StatusBanner(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useSelector(selectIsOnline);
  const detachedRequest = useSelector(selectDetachedRequest);
  const dataTimeMs = useOldestDataTimeMs();
  const dataTimeLabel = dataTimeMs !== null && <DataTimeLabel timeMs={dataTimeMs} />;
  return (
    <>
      {!isOnline && <Banner icon={WifiOff} message={t('common.offline')} accessory={dataTimeLabel} />}
      {isOnline && dataTimeLabel && (
        <Banner icon={CloudAlert} message={t('common.cachedData')} accessory={dataTimeLabel} />
      )}
      {detachedRequest && (
        <Banner icon={RefreshCw} message={t(`pendingRequests.${detachedRequest.kind}.checking`)} />
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  banner: { backgroundColor: colors.warningTint },
  content: { ...CONTENT_WIDTH_STYLE, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
}));
