import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { usePermission } from '../../hooks/device/usePermission';
import { Notice } from '../shared/Notice';

interface PushPermissionNoticeProps {
  /** Says what the member will be notified of. */
  message: string;
  style?: StyleProp<ViewStyle>;
}

/** Offers notifications until the member answers the system prompt. */
export function PushPermissionNotice({ message, style }: PushPermissionNoticeProps): ReactElement | null {
  const { status, requestPermission } = usePermission('notifications');
  if (status !== 'undetermined') {
    return null;
  }
  return (
    <Notice
      icon="bell-outline"
      message={message}
      action={{ label: 'Turn on notifications', onPress: requestPermission }}
      style={style}
    />
  );
}
