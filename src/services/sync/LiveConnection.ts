import { attempt } from 'es-toolkit';

import type { Api } from '@/api/createApi';

const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
/** The server sends a heartbeat every 20 s. A mobile link can drop without closing the socket. */
const SILENCE_TIMEOUT_MS = 45_000;

interface LiveHandlers {
  /** `cursor` is the project's change counter. It is unknown when the socket opens. */
  onRecordsChanged: (cursor?: number) => void;
  onAccessChanged: () => void;
}

/** A project's notice socket, reconnected with exponential backoff until it is disconnected. */
export class LiveConnection {
  isConnected = false;
  private socket: { close: () => void } | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(
    private readonly api: Api,
    private readonly projectId: string,
    private readonly handlers: LiveHandlers,
  ) {}

  connect(): void {
    if (this.socket) return;

    const socket = this.api.openLiveSocket(this.projectId, {
      onOpen: () => {
        if (this.socket === socket) this.handleOpen();
      },
      onMessage: (data) => {
        if (this.socket === socket) this.handleMessage(data);
      },
      onClose: () => {
        if (this.socket === socket) this.handleDrop();
      },
    });
    this.socket = socket;
    this.restartSilenceTimer();
  }

  disconnect(): void {
    const { socket } = this;
    clearTimeout(this.timer);
    this.socket = null;
    this.isConnected = false;
    socket?.close();
  }

  private handleOpen(): void {
    this.isConnected = true;
    this.failureCount = 0;
    this.handlers.onRecordsChanged();
    this.handlers.onAccessChanged();
  }

  private handleMessage(data: string): void {
    this.restartSilenceTimer();
    const [, notice] = attempt(() => JSON.parse(data) as { type?: string; cursor?: number } | null);
    if (notice?.type === 'records') this.handlers.onRecordsChanged(notice.cursor);
    if (notice?.type === 'access') this.handlers.onAccessChanged();
  }

  private handleDrop(): void {
    const wasConnected = this.isConnected;
    this.disconnect();

    const delayMs = Math.min(
      MAX_RECONNECT_DELAY_MS,
      MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount++,
    );
    // The jitter spreads out the reconnections after a server restart.
    this.timer = setTimeout(() => this.connect(), delayMs * (0.5 + Math.random() / 2));

    // The server closes the socket of a member who was removed or signed out.
    if (wasConnected) this.handlers.onAccessChanged();
  }

  private restartSilenceTimer(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.handleDrop(), SILENCE_TIMEOUT_MS);
  }
}
