import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { Schemas } from '../../../core/api/types';
import { ACTION_SCREENS, hasScreen } from '../domain/actions';
import { CommandSheet, type CommandTarget } from './command-sheet';

interface CommandSheetControls {
  readonly startAction: (target: CommandTarget<Schemas['ShopCaseAction']>) => void;
  /** Render it outside the content that a change of status removes. */
  readonly sheet: ReactElement | undefined;
}

/** Opens an action's screen or confirmation. A typed reason is kept until another action is opened. */
export function useCommandSheet(): CommandSheetControls {
  const navigation = useNavigation();
  const [target, setTarget] = useState<CommandTarget>();
  const [isVisible, setIsVisible] = useState(false);
  return {
    startAction({ submissionId, action, vehicle }) {
      if (hasScreen(action)) {
        navigation.navigate(ACTION_SCREENS[action], { submissionId });
      } else {
        setTarget({ submissionId, action, vehicle });
        setIsVisible(true);
      }
    },
    sheet: target && (
      <CommandSheet
        key={`${target.submissionId} ${target.action}`}
        {...target}
        visible={isVisible}
        onClose={() => setIsVisible(false)}
      />
    ),
  };
}
