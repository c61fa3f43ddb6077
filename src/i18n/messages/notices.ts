export const en = {
  notices: {
    title: "Notifications",
    bellUnread_one: "Notifications, {{count}} new",
    bellUnread_other: "Notifications, {{count}} new",
    unread: "New",
    empty: "No notifications",
    emptyHint: "News about your lessons appears here while notifications are on in Profile.",
    movedBody: "{{lesson}} now starts at {{time}} and lasts {{minutes}} min",
    titles: {
      booking_created: "The school booked a lesson for you",
      booking_cancelled: "The school cancelled your booking",
      day_closed: "Day closed: your lesson is cancelled",
      lesson_cancelled: "Your lesson is cancelled",
      lesson_moved: "Your lesson has a new time",
      package_granted: "You have a new lesson package",
      student_booked: "New booking in your lesson",
      student_cancelled: "Cancellation in your lesson",
      class_cancelled: "A lesson that you teach is cancelled",
      report_posted: "New sea report",
    },
  },
};

export const pt: typeof en = {
  notices: {
    title: "Notificações",
    bellUnread_one: "Notificações, {{count}} nova",
    bellUnread_other: "Notificações, {{count}} novas",
    unread: "Nova",
    empty: "Nenhuma notificação",
    emptyHint:
      "As novidades das suas aulas aparecem aqui enquanto as notificações estiverem ligadas no Perfil.",
    movedBody: "{{lesson}} agora começa às {{time}} e dura {{minutes}} min",
    titles: {
      booking_created: "A escola reservou uma aula para você",
      booking_cancelled: "A escola cancelou sua reserva",
      day_closed: "Dia fechado: sua aula foi cancelada",
      lesson_cancelled: "Sua aula foi cancelada",
      lesson_moved: "Sua aula mudou de horário",
      package_granted: "Você recebeu um pacote de aulas",
      student_booked: "Nova reserva na sua aula",
      student_cancelled: "Cancelamento na sua aula",
      class_cancelled: "Uma aula sua foi cancelada",
      report_posted: "Novo relato do mar",
    },
  },
};
