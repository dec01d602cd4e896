import type { Translation } from '@/i18n/translation';

export const hub: Translation['hub'] = {
  title: 'Hub',
  pitch: {
    title: 'Surveillez jour et nuit',
    body: 'Un hub, c’est Pitlamp sur un ordinateur toujours allumé chez vous, comme un Raspberry Pi. Il complète vos graphiques quand l’app est fermée et se consulte de partout.',
  },
  watcher: {
    watching: 'Votre hub surveille',
    contacting: 'Connexion à votre hub…',
    unavailable: 'Hub indisponible. Ce téléphone surveille',
    nobody: 'Hub indisponible',
    locked: 'Le hub nécessite Premium. Ce téléphone surveille',
  },
  trouble: {
    unreachable: {
      title: 'Le hub ne répond pas',
      body: 'Vérifiez qu’il est en marche et que ce téléphone est sur son réseau ou son VPN.',
    },
    'not-a-hub': {
      title: 'Ce n’est pas un hub Pitlamp',
      body: 'Autre chose répond à cette adresse. Comparez-la à celle que le hub affiche.',
    },
    'hub-outdated': {
      title: 'La version du hub est plus ancienne que cette app',
      body: 'Mettez Pitlamp à jour sur le hub, puis redémarrez-le.',
    },
    'app-outdated': {
      title: 'La version du hub est plus récente que cette app',
      body: 'Mettez Pitlamp à jour sur ce téléphone.',
    },
    'other-hub': {
      title: 'Un autre hub répond à cette adresse',
      body: 'Si vous avez réinstallé le hub, dissociez-le puis associez-le de nouveau. Vos mineurs vous suivent.',
    },
    unauthorized: {
      title: 'Le hub ne reconnaît plus ce téléphone',
      body: 'Dissociez-le, puis associez-le avec un nouveau code. Vos mineurs restent sur ce téléphone.',
    },
    failed: {
      title: 'Le hub a rencontré un problème',
      body: 'Son journal en dit plus. Vérifiez qu’il reste de la place sur son disque.',
    },
  },
  pairing: {
    section: 'Associer ce téléphone',
    howTo: 'Au démarrage, le hub affiche son adresse, un code d’association et un QR code.',
    url: 'URL du hub',
    code: 'Code d’association',
    submit: 'Associer',
    handOver:
      'L’association transmet au hub vos mineurs, leurs identifiants et vos règles d’alerte. Il ne fait que surveiller et ne modifie jamais un mineur.',
    recorded: 'Votre compte a un hub à l’adresse {{url}}',
    useRecorded: 'Utiliser cette adresse',
    done: 'Associé à votre hub',
    urlProblem: {
      empty: 'Saisissez l’adresse que le hub affiche.',
      malformed: 'Ce n’est pas une adresse web. Exemple : http://192.168.1.20:7421.',
      insecure:
        'Le http simple n’est sûr que chez vous ou dans un VPN. Utilisez l’IP privée du hub, son nom en .local ou https.',
    },
    codeProblem: {
      malformed: 'Un code d’association compte {{digits}} chiffres.',
      'wrong-code': 'Ce code est incorrect. Comparez-le au dernier que le hub a affiché.',
      'no-code':
        'Ce code a expiré ou a déjà servi. Pour en obtenir un autre, lancez « {{command}} » sur le hub.',
    },
    notSaved:
      'L’association n’a pas pu être enregistrée sur ce téléphone. Réessayez avec un nouveau code.',
  },
  scanner: {
    open: 'Scanner le QR code',
    close: 'Arrêter le scan',
    aim: 'Visez le code que le hub affiche.',
    foreign: 'Ce QR code ne vient pas d’un hub Pitlamp.',
    deniedTitle: 'Pitlamp n’a pas accès à l’appareil photo',
    deniedBody: 'Autorisez-le dans les réglages, ou saisissez l’adresse et le code ci-dessous.',
  },
  state: {
    section: 'Connexion',
    status: 'État',
    watching: 'Surveille',
    contacting: 'Connexion…',
    unavailable: 'Indisponible',
    locked: 'Verrouillé',
    address: 'Adresse',
    lastAnswer: 'Dernière réponse',
    uptime: 'En marche depuis',
    standingIn:
      'En attendant, ce téléphone surveille seul quand il est chez vous, et les mineurs et règles ne sont pas modifiables.',
    lockedTitle: 'Consulter le hub nécessite Premium',
    lockedBody: 'Rien n’a été supprimé. Ce téléphone surveille seul jusqu’à votre renouvellement.',
    storageTitle: 'Le hub ne peut pas enregistrer ses relevés',
    storageBody:
      'Libérez de l’espace sur son disque. Les relevés en direct et les alertes continuent.',
  },
  move: {
    title: 'Changer l’adresse du hub',
    hint: 'Pour le consulter à distance, saisissez son adresse VPN ou https.',
    notThere: 'Votre hub ne répond pas à cette adresse : l’ancienne est conservée.',
  },
  phones: {
    section: 'Téléphones associés',
    footnote: 'Pour ajouter un téléphone, lancez « {{command}} » sur le hub.',
    thisPhone: 'Ce téléphone',
    lastSeen: 'Vu {{age}}',
    pairedOn: 'Associé le {{date}}',
    loadFailed: 'La liste des téléphones n’a pas pu être chargée.',
    remove: 'Retirer {{name}}',
    removeTitle: 'Retirer {{name}} ?',
    removeBody:
      'Ce téléphone perd aussitôt l’accès au hub. Il lui faudra un nouveau code pour s’associer de nouveau.',
    removeConfirm: 'Retirer',
    removeFailed: 'Le hub ne répond pas : le téléphone y a toujours accès.',
  },
  unpair: {
    action: 'Dissocier ce téléphone',
    title: 'Dissocier ce téléphone ?',
    body: 'Ce téléphone garde ses mineurs, ses règles et son propre historique, et surveille de nouveau seul. Le hub garde ce qu’il a enregistré. Les alertes à distance configurées depuis ce téléphone cessent.',
    confirm: 'Dissocier',
    done: 'Dissocié',
    unheard: 'Le hub n’a pas répondu : ce téléphone figure peut-être encore dans sa liste.',
  },
  remote: {
    title: 'Alertes à distance',
    hint: 'Des alertes même quand l’app est fermée',
    on: 'Oui',
    off: 'Non',
    pitch:
      'Soyez averti d’un bloc ou d’un mineur en panne quand l’app est fermée, et recevez une alarme si votre domicile ne répond plus.',
    noBackendTitle: 'Indisponible dans cette version',
    noBackendBody:
      'Les alertes à distance nécessitent un serveur Pitlamp, et cette version de l’app n’en a pas.',
    signInTitle: 'Connectez-vous d’abord',
    signIn: 'Se connecter',
    pairTitle: 'Associez d’abord un hub',
    pair: 'Configurer un hub',
    loadFailedTitle: 'Le serveur ne répond pas',
    loadFailedBody:
      'Votre hub continue de surveiller et garde ses alertes jusqu’au retour du serveur.',
    home: {
      section: 'Votre domicile',
      footnote:
        'Le hub se signale chaque minute. Après 5 minutes de silence, vous recevez une alarme, puis un message à son retour.',
      reachable: 'Joignable',
      unreachable: 'Injoignable',
      waiting: 'En attente du hub',
      lastHeard: 'Dernier signal',
      never: 'pas encore',
      queued: 'Alertes en attente sur le hub',
    },
    connect: {
      title: 'Ce hub ne vous envoie pas encore d’alertes',
      free: 'Reliez-le à votre compte pour les activer.',
      otherAccount: 'Il les envoie à un autre compte, qui ne les recevra plus.',
      otherHub: 'Votre compte est relié à un autre hub, que celui-ci remplacera.',
      action: 'Relier ce hub',
      failed: 'Cela n’a pas fonctionné. Le hub et le serveur doivent tous deux répondre.',
    },
    channels: {
      section: 'Envoyer les alertes par',
      email: 'E-mail',
      push: 'Notification push',
      noGateway: 'Ce serveur n’envoie pas de notifications push : les alertes arrivent par e-mail.',
      noToken:
        'Ce téléphone ne peut pas recevoir de notifications push : les alertes arrivent par e-mail.',
      none: 'Tous les canaux sont désactivés : vous ne recevrez rien.',
      saveFailed: 'Le serveur ne répond pas, rien n’a donc été modifié.',
    },
    test: {
      send: 'Envoyer une alerte de test',
      sent: 'L’alerte de test est en route.',
      limited: 'Trop de tests. Réessayez plus tard.',
      failed: 'Le test n’a pas pu être envoyé. Réessayez.',
    },
    privacy:
      'Le serveur voit le type d’alerte, le nom du mineur et les chiffres du message, et les efface après la remise. Il ne voit jamais l’adresse d’un mineur, un wallet ni des identifiants.',
  },
};
