import { useReplyAlerts } from '@/components/flights';
import { useLiveFlights } from '@/hooks/flights/useLiveFlights';

interface ReplyAlertsProps {
  eventId: string;
  onOpenFlight: (flightId: string) => void;
}

/** Announces golfers' replies while `CoursePanel`, which does so itself, is not mounted. */
export default function ReplyAlerts({ eventId, onOpenFlight }: ReplyAlertsProps): null {
  useReplyAlerts(useLiveFlights({ eventId }).data, undefined, onOpenFlight);
  return null;
}
