import type { Translation } from '@/i18n/translation';

export const onboarding: Translation['onboarding'] = {
  skip: 'Pular',
  notNow: 'Agora não',
  step: 'Passo {{step}} de {{total}}',
  welcome: {
    title: 'Boas-vindas ao Pitlamp',
    body: 'Monitore e controle seus mineradores: hashrate, temperatura, consumo e blocos. Nada é minerado neste telefone.',
    action: 'Avançar',
  },
  network: {
    title: 'Encontre seus mineradores',
    body: 'O Pitlamp fala direto com seus mineradores pelo Wi-Fi, por isso precisa de acesso à rede local. O telefone pode pedir isso a seguir.',
    action: 'Continuar',
  },
  alerts: {
    title: 'Saiba de cada bloco',
    body: 'Receba uma notificação quando um minerador encontrar um bloco ou superar a melhor dificuldade.',
    action: 'Ativar notificações',
  },
};
