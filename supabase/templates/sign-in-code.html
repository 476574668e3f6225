<div style="background: #0c1124; color: #f5f3ee; font-family: sans-serif; padding: 40px 24px; text-align: center">
  <p style="font-family: Georgia, serif; font-size: 30px; margin: 0 0 24px">Lampion</p>
  {{ $english := eq (print .Data.language) "en" }}
  <p>{{ if $english }}Here is your sign-in code.{{ else }}Voici votre code de connexion.{{ end }}</p>
  <p style="color: #f6a94a; font-size: 36px; font-weight: bold; letter-spacing: 6px">{{ .Token }}</p>
  <p style="color: #a9b1c9; font-size: 13px">
    {{ if $english }}If you did not ask for it, ignore this message.{{ else }}Si vous ne l’avez pas demandé, ignorez ce
    message.{{ end }}
  </p>
</div>
