export default {
  offline: 'Cette action a besoin du réseau. Vérifiez votre connexion et réessayez.',
  server_error: 'Un problème est survenu de notre côté. Réessayez dans un instant.',
  invalid_input: 'Une information n’est pas valide. Vérifiez-la et réessayez.',
  too_large: 'C’est trop long pour être envoyé.',
  forbidden: 'Vous n’avez pas accès à cette action.',
  sign_in_required: 'Connectez-vous pour continuer.',
  profile_required: 'Terminez votre profil pour continuer.',
  account_gone: 'Ce compte a été supprimé.',
  account_suspended: 'Votre compte est suspendu. Vous gardez vos billets et pouvez écrire à l’assistance.',
  event_not_found: 'Cet événement n’existe pas ou n’est plus visible.',

  // Signing in
  email_invalid: 'Saisissez une adresse complète, comme vous@exemple.fr.',
  code_format: 'Le code compte de 6 à 10 chiffres.',
  code_wrong: 'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un nouveau.',
  sign_in_unreachable: 'Lampion est injoignable. Vérifiez votre connexion et réessayez.',
  sign_in_too_often: 'Trop de tentatives. Patientez une minute, puis réessayez.',
  name_length: 'Votre nom doit compter de 2 à 40 caractères.',
  birth_date_invalid: 'Indiquez le jour, le mois et l’année : 14/03/1998.',
  under_age: 'Il faut avoir 18 ans ou plus pour utiliser Lampion.',
  town_unknown: 'Choisissez une commune dans la liste.',

  // Pictures
  image_unreadable: 'Ce fichier n’est pas une image lisible. Choisissez-en un autre.',
  image_too_large: 'Cette image est trop lourde. Choisissez-en une autre.',
  image_missing: 'Cette image n’est plus disponible.',
  upload_failed: 'L’image n’a pas pu être envoyée. Réessayez.',
  upload_limit: 'Vous pouvez envoyer 60 images par heure. Réessayez plus tard.',
  camera_refused: 'Lampion n’a pas accès à l’appareil photo. Vous pouvez l’autoriser dans les réglages du téléphone.',

  // Discovery

  // Favourites and invitations

  // Hosting

  // Booking and refunds

  // The door

  // Support and deletion
  message_empty: 'Écrivez un message ou ajoutez une image.',
  message_too_long: 'Un message compte 2 000 caractères au plus.',
  too_many_messages: 'Vous avez envoyé beaucoup de messages en une heure. Réessayez un peu plus tard.',
  too_many_threads: 'Vous pouvez ouvrir 10 conversations par jour. Écrivez dans l’une de celles qui existent.',
  thread_full: 'Cette conversation a atteint 200 messages. Ouvrez-en une nouvelle.',
  thread_not_found: 'Cette conversation n’existe pas, ou n’est pas la vôtre.',
  thread_changed: 'Un nouveau message vient d’arriver. Lisez-le avant de clore.',
  ticket_not_found: 'Ce billet est introuvable.',

  // Safety and staff
  report_reason_required: 'Choisissez un motif.',
  report_note_length: 'La note compte 1 000 caractères au plus.',
  already_reported: 'Vous avez déjà signalé cet événement trois fois : l’équipe s’en occupe.',
  report_limit: 'Vous pouvez envoyer 20 signalements par jour. Au-delà, écrivez à l’assistance.',
  own_event: 'C’est votre propre événement.',
  request_reused: 'Cette demande a déjà servi à autre chose. Revenez en arrière et recommencez.',
  block_limit: 'Vous pouvez bloquer 200 organisateurs. Débloquez-en un dans les réglages.',
  person_not_found: 'Ce compte n’existe plus.',
  picture_required: 'Ajoutez cette photo.',
  identity_pending: 'Vos photos sont déjà en cours d’examen.',
  identity_verified: 'Votre identité est déjà vérifiée.',
  identity_limit: 'Vous pouvez demander 5 vérifications par jour. Réessayez demain.',
  reason_required: 'Indiquez un motif.',
  reason_length: 'Le motif compte 500 caractères au plus.',
  own_case: 'Ce dossier vous concerne : un autre membre de l’équipe doit trancher.',
  already_decided: 'Un autre membre de l’équipe vient de trancher. L’affichage est à jour.',
  cannot_feature: 'Seul un événement public, publié et à venir peut être mis à l’affiche.',
  restore_too_late: 'Cet événement était encore suspendu à son début : il ne peut plus qu’être annulé.',
  organiser_suspended: 'Son organisateur est suspendu. Rétablissez d’abord son compte.',
};
