export default {
  offline: 'This needs the network. Check your connection and try again.',
  server_error: 'Something went wrong on our side. Please try again in a moment.',
  invalid_input: 'Something in this request is not valid. Check it and try again.',
  too_large: 'This is too long to send.',
  forbidden: 'You are not allowed to do this.',
  sign_in_required: 'Sign in to continue.',
  profile_required: 'Finish your profile to continue.',
  account_gone: 'This account has been deleted.',
  account_suspended: 'Your account is suspended. You keep your tickets, and can write to Support.',
  event_not_found: 'This event does not exist, or is no longer visible.',

  // Signing in
  email_invalid: 'Enter a full e-mail address, such as you@example.com.',
  code_format: 'The code has 6 to 10 digits.',
  code_wrong: 'This code is wrong or has expired. Check it, or ask for a new one.',
  sign_in_unreachable: 'Lampion cannot be reached. Check your connection and try again.',
  sign_in_too_often: 'Too many tries. Wait a minute, then try again.',
  name_length: 'Your name needs 2 to 40 characters.',
  birth_date_invalid: 'Enter your birth date as day, month and year: 14/03/1998.',
  under_age: 'You must be 18 or older to use Lampion.',
  town_unknown: 'Choose a town from the list.',

  // Pictures
  image_unreadable: 'This file is not a picture that can be read. Choose another.',
  image_too_large: 'This picture is too large. Choose another.',
  image_missing: 'This picture is no longer there.',
  upload_failed: 'The picture could not be sent. Try again.',
  upload_limit: 'You can send 60 pictures an hour. Try again later.',
  camera_refused: 'Lampion may not use the camera. You can allow it in your phone’s settings.',

  // Discovery

  // Favourites and invitations

  // Hosting

  // Booking and refunds

  // The door

  // Support and deletion
  message_empty: 'Write a message, or add a picture.',
  message_too_long: 'A message can have 2,000 characters at most.',
  too_many_messages: 'You have sent many messages this hour. Try again a little later.',
  too_many_threads: 'You can start 10 conversations a day. Write in one that is already open.',
  thread_full: 'This conversation has reached 200 messages. Start a new one.',
  thread_not_found: 'This conversation does not exist, or is not yours.',
  thread_changed: 'A new message has just arrived. Read it before closing.',
  ticket_not_found: 'This ticket could not be found.',

  // Safety and staff
  report_reason_required: 'Choose a reason.',
  report_note_length: 'The note can have 1,000 characters at most.',
  already_reported: 'You have reported this event three times, and the team has it in hand.',
  report_limit: 'You can send 20 reports a day. For anything more, write to Support.',
  own_event: 'This is your own event.',
  request_reused: 'This request was already used for something else. Go back and start again.',
  block_limit: 'You can block 200 organisers. Unblock one in Settings first.',
  person_not_found: 'This account no longer exists.',
  picture_required: 'Add this picture.',
  identity_pending: 'Your pictures are already being reviewed.',
  identity_verified: 'Your identity is already verified.',
  identity_limit: 'You can ask for a check 5 times a day. Try again tomorrow.',
  reason_required: 'Give a reason.',
  reason_length: 'The reason can have 500 characters at most.',
  own_case: 'This concerns you, so a colleague must decide it.',
  already_decided: 'A colleague has just decided this. What you see is now up to date.',
  cannot_feature: 'Only a public, published, upcoming event can be featured.',
  restore_too_late: 'This event was still suspended at its start, so it can only be cancelled.',
  organiser_suspended: 'Its organiser is suspended. Restore their account first.',
};
