import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { colors, illustrationColors } from '../../../theme/colors';
import {
  AddressesScene,
  ApprovalsScene,
  DocumentsScene,
  LockedScene,
  PoliciesScene,
  TeamScene,
} from './businessScenes';
import { CartScene, ListsScene, OrdersScene, ReviewsScene, SearchScene } from './shoppingScenes';
import {
  CameraScene,
  ErrorScene,
  ExpiredScene,
  MailScene,
  NotificationsScene,
  OfflineScene,
  PasswordScene,
  RestrictedScene,
} from './systemScenes';

const SCENES = {
  cart: CartScene,
  orders: OrdersScene,
  search: SearchScene,
  lists: ListsScene,
  reviews: ReviewsScene,
  team: TeamScene,
  approvals: ApprovalsScene,
  policies: PoliciesScene,
  addresses: AddressesScene,
  documents: DocumentsScene,
  locked: LockedScene,
  camera: CameraScene,
  offline: OfflineScene,
  error: ErrorScene,
  mail: MailScene,
  password: PasswordScene,
  restricted: RestrictedScene,
  expired: ExpiredScene,
  notifications: NotificationsScene,
};

export type IllustrationName = keyof typeof SCENES;

/** Every scene is drawn on a 200 × 160 canvas with its ground at y = 138, and inherits the outline set here. */
export function Illustration({ name, width = 210 }: { name: IllustrationName; width?: number }): ReactElement {
  const Scene = SCENES[name];
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.8} viewBox="0 0 200 160">
        <Circle cx={100} cy={78} r={70} fill={colors.brandTint} />
        <Ellipse cx={100} cy={140} rx={68} ry={7} fill={colors.brandTintStrong} />
        <Path d="M172 24q1 8 9 9-8 1-9 9-1-8-9-9 8-1 9-9Z" fill={illustrationColors.gold} />
        <Path d="M19 92q1 5 6 6-5 1-6 6-1-5-6-6 5-1 6-6Z" fill={colors.brand} />
        <Circle cx={27} cy={36} r={4} fill={colors.brandTintStrong} />
        <Circle cx={184} cy={100} r={3} fill={colors.brandTintStrong} />
        <G fill="none" stroke={colors.text} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
          <Scene />
        </G>
      </Svg>
    </View>
  );
}
