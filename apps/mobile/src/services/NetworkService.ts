export interface NetworkService {
  /** False only when the phone has no connection. An unreachable backend is a different state. */
  isOnline: () => boolean;
  subscribe: (onChange: () => void) => () => void;
}
