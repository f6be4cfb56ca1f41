export interface DevControl {
  label: string;
  run: () => void | Promise<void>;
}

export interface DevControlGroup {
  title: string;
  controls: readonly DevControl[];
}
