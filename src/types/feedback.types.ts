import type { IconName } from './icon.types';
import type { TaskControl } from './task.types';

export type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'contrast';

interface DialogChoice<Value> {
  label: string;
  value: Value;
  variant: ButtonVariant;
}

export interface NoticeRequest {
  title: string;
  message: string;
  /** Technical cause, shown in small print. */
  detail?: string;
}

export interface ChoiceRequest<Value> extends NoticeRequest {
  choices: DialogChoice<Value>[];
  /** Null omits the cancel button. Android's back button still cancels. */
  cancelLabel?: string | null;
}

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

export interface ToastRequest {
  message: string;
  /** The toast is dismissed once a change to stored data makes `isAvailable` return false. */
  action?: { label: string; onPress: () => unknown; isAvailable?: () => boolean };
}

export interface MenuAction {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  disabled?: boolean;
  /** Runs inside `runAction`, once the menu has closed. */
  onPress: () => unknown;
}

export interface MenuRequest {
  title: string;
  actions: MenuAction[];
}

export interface Feedback {
  /** Resolves to the chosen value, or null if the user cancels. */
  requestChoice: <const Value>(request: ChoiceRequest<Value>) => Promise<Value | null>;
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
  /** Resolves once the user closes the dialog. */
  showNotice: (request: NoticeRequest) => Promise<void>;
  showMenu: (request: MenuRequest) => void;
  /** The next action that changes stored data dismisses the toast, so its Undo applies to the data as it left it. */
  showToast: (request: ToastRequest) => void;
  dismissToast: () => void;
  /** Starts `action` synchronously and shows the cause if it fails. Every user-triggered write goes through it. */
  runAction: (action: () => unknown) => void;
  /** Blocks the screen with a progress bar and Cancel until `task` settles. Call it inside `runAction`. */
  runWithProgress: <Result>(title: string, task: (control: TaskControl) => Result | Promise<Result>) => Promise<Result>;
  /** Like `runWithProgress`, for a task that reports no progress and cannot be cancelled. */
  runWithSpinner: <Result>(title: string, task: () => Promise<Result>) => Promise<Result>;
}

export interface PendingChoice extends ChoiceRequest<unknown> {
  onSelect: (value: unknown) => void;
}

export interface TaskProgress {
  title: string;
  /** 0 while it is unknown. */
  fraction: number;
  /** Absent while the task cannot be cancelled. */
  onCancel?: () => void;
}

export interface FeedbackState {
  toast: ToastRequest | null;
  /** The `ToastOutlet` that draws the toast. */
  activeOutletId: string | undefined;
  registerOutlet: (outletId: string) => () => void;
  menu: MenuRequest | null;
  closeMenu: () => void;
  choice: PendingChoice | undefined;
  progress: TaskProgress | null;
  /** The most recently mounted host, which is the one on top. */
  activeHostId: string | undefined;
  isModalOpen: boolean;
  registerHost: (hostId: string) => () => void;
}
