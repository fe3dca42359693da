import type {StaffRole} from '../../core/api/staff';

/** What the route's `:id` names. `eventInQuery` is the event of `?eventId=`. */
export type Subject =
  | 'event'
  | 'eventInQuery'
  | 'participant'
  | 'alert'
  | 'course'
  | 'route'
  | 'checkpoint'
  | 'message';

export type EventAccess = {subject: Subject; organiserOnly: boolean};
export type Access =
  'public' | 'bearer' | 'participant' | 'staff' | EventAccess;

export type StaffCaller = {id: number; email: string};
export type Assignment = {eventId: number; role: StaffRole};
export type ParticipantCaller = {id: number; eventId: number; courseId: number};

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Under `tokenCheckedByHandler` and `anyParticipant`. */
    token: string;
    /** On every route whose token the guard has checked. */
    tokenHash: Buffer;
    /** Under `anyParticipant`. */
    participant: ParticipantCaller;
    /** Under `anyStaff`, `staffOf` and `organiserOf`. */
    staff: StaffCaller;
    /** Under `staffOf` and `organiserOf`: the subject's event, and the caller's role in it. */
    assignment: Assignment;
  }
}

/** A route's `config`. The server does not start while a route has none. */
type Rule = {access: Access};

export const anyone: Rule = {access: 'public'};
export const anyParticipant: Rule = {access: 'participant'};
export const anyStaff: Rule = {access: 'staff'};

/** For a handler that looks `request.token` up in its own transaction. */
export const tokenCheckedByHandler: Rule = {access: 'bearer'};

export const staffOf = (subject: Subject): Rule => ({
  access: {subject, organiserOnly: false},
});

export const organiserOf = (subject: Subject): Rule => ({
  access: {subject, organiserOnly: true},
});
