export { default as ConnectionChip } from './ConnectionChip';
export { default as FlightConversation } from './detail/FlightConversation';
export { default as BroadcastDialog } from './dialogs/BroadcastDialog';
export { default as DelayDialog } from './dialogs/DelayDialog';
export { toMapFlights } from './flightSummaries';
export { default as FlightList } from './list/FlightList';
export { useFlightSummaries } from './useFlightSummaries';
export { useReplyAlerts } from './useReplyAlerts';
