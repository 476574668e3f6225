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

  // Safety and staff
};
