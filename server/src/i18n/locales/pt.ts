/** The backend's own messages, in Portuguese. */
import type { en } from './en';

export const pt: typeof en = {
  code: {
    title: 'Seu código do Pitlamp',
    lead: 'Seu código do Pitlamp é:',
    note: (minutes) =>
      `Ele vale uma vez, por ${minutes} minutos. Não o passe a ninguém. Se você não o pediu, ignore este e-mail.`,
  },
  unreachable: {
    title: 'Sem conexão com a sua casa',
    body: 'Seu hub parou de responder. Pode ter faltado energia ou internet em casa, ou o hub parou. Nenhum alerta chegará até que ele volte.',
  },
  reachable: {
    title: 'A conexão com a sua casa voltou',
    body: 'Seu hub voltou, e os alertas chegam novamente.',
  },
  test: {
    title: 'Alerta de teste do Pitlamp',
    body: 'Os alertas do seu hub chegarão aqui.',
  },
  footer: 'Enviado pelo Pitlamp. Escolha como receber os alertas nas configurações do app.',
};
