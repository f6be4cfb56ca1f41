import type { HomeState, StopCause } from '../../domain/homeState';

export type StateName =
  | Exclude<HomeState['kind'], 'stopped' | 'unconfirmed'>
  | StopCause
  | 'startUnconfirmed'
  | 'stopUnconfirmed';

/** Flattens a state's variants into the key of its text and icon. */
export function getStateName(state: HomeState): StateName {
  if (state.kind === 'stopped') return state.cause;
  return state.kind === 'unconfirmed' ? `${state.commandName}Unconfirmed` : state.kind;
}
