export type Unsubscribe = () => void;

export type PermissionStatus = 'notDetermined' | 'approved' | 'denied';
