import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { AppText } from '@/components/app-text';
import { Row } from '@/components/flex';
import { Icon, type IconName } from '@/components/icon';
import { Touchable } from '@/components/touchable';
import { RADII, SPACING } from '@/constants/layout';
import type { Session } from '@/domain/session';
import { useUpdateSession } from '@/features/session/hooks/use-update-session';
import { useAction } from '@/hooks/use-action';
import { useServices } from '@/hooks/use-dependencies';
import { useDisclosure } from '@/hooks/use-disclosure';
import { createStyleHook } from '@/hooks/use-theme';

import { BackdateSheet } from './backdate-sheet';
import { LeaveTimeSheet } from './leave-time-sheet';

const MIN_TILE_WIDTH = 62;

export function SessionActions({ session }: { session: Session }): ReactNode {
  const navigation = useNavigation();
  const { sessions } = useServices();
  const backdateSheet = useDisclosure();
  const leaveSheet = useDisclosure();
  const updateSession = useUpdateSession(session.id, leaveSheet.close);
  const markPaidAction = useAction(() => sessions.markPaid(session.id));

  return (
    <Row gap="xs" canWrap align="stretch">
      <ActionTile icon="play-back-outline" label="Back-date" onPress={backdateSheet.open} />
      <ActionTile icon="alarm-outline" label="Leave time" onPress={leaveSheet.open} />
      {session.paidAt === null ? (
        <ActionTile
          icon="checkmark-circle-outline"
          label="Mark paid"
          onPress={markPaidAction.run}
        />
      ) : (
        <ActionTile
          icon="arrow-undo-outline"
          label="Undo paid"
          onPress={() => updateSession({ paidAt: null })}
        />
      )}
      {session.spotId === null && (
        <ActionTile
          icon="bookmark-outline"
          label="Save as spot"
          onPress={() => navigation.navigate('SpotEditor', { isFromSession: true })}
        />
      )}
      {backdateSheet.isOpen && <BackdateSheet session={session} onClose={backdateSheet.close} />}
      {leaveSheet.isOpen && (
        <LeaveTimeSheet
          session={session}
          plannedLeaveAt={session.plannedLeaveAt}
          onSave={(plannedLeaveAt) => updateSession({ plannedLeaveAt })}
          onClose={leaveSheet.close}
        />
      )}
    </Row>
  );
}

type TileProps = { icon: IconName; label: string; onPress: () => void };

function ActionTile({ icon, label, onPress }: TileProps): ReactNode {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <Icon name={icon} />
      <AppText variant="small" align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xxs,
    paddingVertical: SPACING.xs,
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: RADII.control,
    borderWidth: 1,
  },
}));
