import type {PermissionResult, ReminderScheduler} from '../src/services/types';

export class FakeReminderScheduler implements ReminderScheduler {
  /** The answer that the next permission prompt gets. */
  permissionAnswer: PermissionResult = 'granted';
  isPermissionGranted = false;
  permissionRequestCount = 0;
  /** When set, scheduleDaily rejects with it. */
  schedulingError: Error | null = null;
  scheduled: {time: string; body: string}[] = [];
  private readonly openListeners = new Set<() => void>();

  async requestPermission(): Promise<PermissionResult> {
    this.permissionRequestCount += 1;
    this.isPermissionGranted = this.permissionAnswer === 'granted';
    return this.permissionAnswer;
  }

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async scheduleDaily(time: string, body: string): Promise<void> {
    if (this.schedulingError) {
      throw this.schedulingError;
    }
    this.scheduled = [{time, body}];
  }

  async cancel(): Promise<void> {
    this.scheduled = [];
  }

  onOpen(listener: () => void): () => void {
    this.openListeners.add(listener);
    return () => {
      this.openListeners.delete(listener);
    };
  }

  /** Simulates a tap on the notification. */
  triggerOpen(): void {
    this.openListeners.forEach(listener => listener());
  }
}
