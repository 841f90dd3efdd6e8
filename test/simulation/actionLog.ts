import type { Session } from '@/features/sessions/session';

/** What happened in true time order, against which the converged state is checked. */
export class ActionLog {
  /** The result of the last user action on each session. A deletion keeps the deleted content. */
  readonly lastVersionById = new Map<string, Session>();
  /** The result of the last timer command on each session. */
  readonly lastCommandVersionById = new Map<string, Session>();
  /** The result of each edit or deletion of a finished session. */
  readonly edits: Session[] = [];
  /** Each session that completed by itself on some device. */
  readonly completions: Session[] = [];
  /** The result of the last timer command that left a session active. */
  lastActiveVersion: Session | null = null;
  /** The tags on which the last user action was a deletion. */
  readonly deletedTagIds = new Set<string>();
  /** One line for each event, to explain a violation. */
  readonly trace: string[] = [];

  recordEdit(session: Session): void {
    this.lastVersionById.set(session.id, session);
    this.edits.push(session);
  }

  recordCommand(session: Session): void {
    this.lastVersionById.set(session.id, session);
    this.lastCommandVersionById.set(session.id, session);
    if (session.status === 'running' || session.status === 'paused') {
      this.lastActiveVersion = session;
    }
  }
}
