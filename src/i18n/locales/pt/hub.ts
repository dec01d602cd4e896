import type { Translation } from '@/i18n/translation';

export const hub: Translation['hub'] = {
  title: 'Hub',
  pitch: {
    title: 'Monitore dia e noite',
    body: 'Um hub é o Pitlamp em um computador sempre ligado em casa, como um Raspberry Pi. Ele mantém seus gráficos completos com o app fechado e permite acompanhar de qualquer lugar.',
  },
  watcher: {
    watching: 'Seu hub está monitorando',
    contacting: 'Conectando ao seu hub…',
    unavailable: 'Hub indisponível. Este telefone monitora',
    nobody: 'Hub indisponível',
    locked: 'O hub requer Premium. Este telefone monitora',
  },
  trouble: {
    unreachable: {
      title: 'O hub não responde',
      body: 'Confira se ele está ligado e se este telefone está na rede ou na VPN dele.',
    },
    'not-a-hub': {
      title: 'Isso não é um hub do Pitlamp',
      body: 'Outra coisa responde neste endereço. Compare-o com o que o hub mostra.',
    },
    'hub-outdated': {
      title: 'A versão do hub é mais antiga que este app',
      body: 'Atualize o Pitlamp no hub e reinicie-o.',
    },
    'app-outdated': {
      title: 'A versão do hub é mais nova que este app',
      body: 'Atualize o Pitlamp neste telefone.',
    },
    'other-hub': {
      title: 'Outro hub responde neste endereço',
      body: 'Se você reinstalou o hub, desfaça o pareamento e pareie de novo. Seus mineradores vão junto.',
    },
    unauthorized: {
      title: 'O hub não reconhece mais este telefone',
      body: 'Desfaça o pareamento e pareie com um novo código. Seus mineradores ficam neste telefone.',
    },
    failed: {
      title: 'O hub teve um problema',
      body: 'O log dele traz detalhes. Confira se há espaço no disco.',
    },
  },
  pairing: {
    section: 'Parear este telefone',
    howTo: 'Ao iniciar, o hub mostra o endereço, um código de pareamento e um QR code.',
    url: 'URL do hub',
    code: 'Código de pareamento',
    submit: 'Parear',
    handOver:
      'Ao parear, o hub recebe seus mineradores, os logins deles e suas regras de alerta. Ele só monitora e nunca altera um minerador.',
    recorded: 'Sua conta tem um hub em {{url}}',
    useRecorded: 'Usar este endereço',
    done: 'Pareado com seu hub',
    urlProblem: {
      empty: 'Digite o endereço que o hub mostra.',
      malformed: 'Isso não é um endereço web. Deve ser como http://192.168.1.20:7421.',
      insecure:
        'O http simples só é seguro em casa ou em uma VPN. Use o IP privado do hub, o nome .local dele ou https.',
    },
    codeProblem: {
      malformed: 'Um código de pareamento tem {{digits}} dígitos.',
      'wrong-code': 'O código está errado. Compare-o com o último que o hub mostrou.',
      'no-code':
        'O código expirou ou já foi usado. Para obter outro, execute “{{command}}” no hub.',
    },
    notSaved: 'Não foi possível salvar o pareamento neste telefone. Tente com um novo código.',
  },
  scanner: {
    open: 'Ler o QR code',
    close: 'Parar a leitura',
    aim: 'Aponte a câmera para o código que o hub mostra.',
    foreign: 'Esse QR code não é de um hub do Pitlamp.',
    deniedTitle: 'O Pitlamp não tem permissão para usar a câmera',
    deniedBody: 'Permita nos Ajustes ou digite abaixo o endereço e o código.',
  },
  state: {
    section: 'Conexão',
    status: 'Estado',
    watching: 'Monitorando',
    contacting: 'Conectando…',
    unavailable: 'Indisponível',
    locked: 'Bloqueado',
    address: 'Endereço',
    lastAnswer: 'Última resposta',
    uptime: 'Tempo ativo',
    standingIn:
      'Enquanto isso, este telefone monitora sozinho quando está em casa, e não é possível editar mineradores nem regras.',
    lockedTitle: 'Ler do hub requer Premium',
    lockedBody: 'Nada foi apagado. Este telefone monitora sozinho até você renovar.',
    storageTitle: 'O hub não consegue salvar as leituras',
    storageBody: 'Libere espaço no disco dele. As leituras ao vivo e os alertas continuam.',
  },
  move: {
    title: 'Mudar o endereço do hub',
    hint: 'Para acompanhar de fora, digite o endereço VPN ou https dele.',
    notThere: 'Seu hub não responde neste endereço, por isso o anterior foi mantido.',
  },
  phones: {
    section: 'Telefones pareados',
    footnote: 'Para adicionar um telefone, execute “{{command}}” no hub.',
    thisPhone: 'Este telefone',
    lastSeen: 'Visto {{age}}',
    pairedOn: 'Pareado em {{date}}',
    loadFailed: 'Não foi possível carregar a lista de telefones.',
    remove: 'Remover {{name}}',
    removeTitle: 'Remover {{name}}?',
    removeBody:
      'Esse telefone perde o acesso ao hub na hora. Precisará de um novo código para parear outra vez.',
    removeConfirm: 'Remover',
    removeFailed: 'O hub não responde, por isso o telefone ainda tem acesso.',
  },
  unpair: {
    action: 'Desparear este telefone',
    title: 'Desparear este telefone?',
    body: 'Este telefone mantém os mineradores, as regras e o próprio histórico, e volta a monitorar sozinho. O hub mantém o que gravou. Os alertas remotos configurados neste telefone param.',
    confirm: 'Desparear',
    done: 'Pareamento desfeito',
    unheard: 'O hub não respondeu, por isso este telefone pode continuar na lista dele.',
  },
  remote: {
    title: 'Alertas remotos',
    hint: 'Alertas que chegam com o app fechado',
    on: 'Sim',
    off: 'Não',
    pitch:
      'Saiba de um bloco ou de um minerador parado com o app fechado, e receba um alarme se a sua casa parar de responder.',
    noBackendTitle: 'Indisponível nesta versão',
    noBackendBody:
      'Os alertas remotos precisam de um servidor do Pitlamp, e esta cópia do app não tem um.',
    signInTitle: 'Entre na conta primeiro',
    signIn: 'Entrar',
    pairTitle: 'Pareie um hub primeiro',
    pair: 'Configurar um hub',
    loadFailedTitle: 'O servidor não responde',
    loadFailedBody: 'Seu hub continua monitorando e guarda os alertas até o servidor voltar.',
    home: {
      section: 'Sua casa',
      footnote:
        'O hub dá sinal a cada minuto. Após 5 minutos de silêncio você recebe um alarme, e uma mensagem quando ele volta.',
      reachable: 'Com conexão',
      unreachable: 'Sem conexão',
      waiting: 'Aguardando o hub',
      lastHeard: 'Último sinal',
      never: 'ainda não',
      queued: 'Alertas em espera no hub',
    },
    connect: {
      title: 'Este hub ainda não envia alertas para você',
      free: 'Conecte-o à sua conta para ativá-los.',
      otherAccount: 'Ele os envia para outra conta, que deixará de recebê-los.',
      otherHub: 'Sua conta está conectada a outro hub, que será substituído por este.',
      action: 'Conectar este hub',
      failed: 'Não funcionou. O hub e o servidor precisam responder.',
    },
    channels: {
      section: 'Enviar alertas por',
      email: 'E-mail',
      push: 'Notificação push',
      noGateway:
        'Este servidor não envia notificações push, por isso os alertas chegam por e-mail.',
      noToken:
        'Este telefone não pode receber notificações push, por isso os alertas chegam por e-mail.',
      none: 'Todos os canais estão desativados, por isso nada chegará até você.',
      saveFailed: 'O servidor não responde, por isso nada foi alterado.',
    },
    test: {
      send: 'Enviar alerta de teste',
      sent: 'O alerta de teste está a caminho.',
      limited: 'Foram muitos testes. Tente mais tarde.',
      failed: 'Não foi possível enviar o teste. Tente de novo.',
    },
    privacy:
      'O servidor vê o tipo de alerta, o nome do minerador e os valores da mensagem, e os apaga após a entrega. Ele nunca vê o endereço de um minerador, uma carteira ou um login.',
  },
};
