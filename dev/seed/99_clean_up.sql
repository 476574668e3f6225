-- The demo's past is not to be pushed, mailed or paid again.
delete from private.outbox;

drop schema demo cascade;
