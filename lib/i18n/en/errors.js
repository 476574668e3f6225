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

  // Safety and staff
};
