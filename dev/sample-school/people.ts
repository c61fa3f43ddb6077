import { LEVELS } from "@remada/core/api/profile";
import type { AccountFields } from "@remada/core/api/users";
import { foldText } from "@remada/core/input/typed-values";

// Everyone in the sample school is fictional.

export const SAMPLE_PASSWORD = "onda-boa-no-arpoador";

export const SAMPLE_LOGINS = {
  admin: "admin@remada.test",
  teacher: "teacher@remada.test",
  student: "student@remada.test",
  "student, no credits": "no-credits@remada.test",
};

const FIRST_NAMES =
  "João Ana Pedro Érica Lucas Beatriz Otávio Júlia Rafael Inês Thiago Camila Álvaro Luíza".split(
    " ",
  );
const LAST_NAMES = "Araújo Lins Sá Barbosa Conceição Duarte Figueiredo Guimarães Nogueira".split(
  " ",
);
const GENERATED_STUDENT_COUNT = 58;

function generateStudent(index: number): AccountFields {
  const name = `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`;
  return {
    name,
    role: "student",
    email: `${foldText(name).replace(" ", ".")}@remada.test`,
    phone: `+55219555501${String(index).padStart(2, "0")}`,
    level: LEVELS[index % LEVELS.length],
  };
}

export const SAMPLE_ADMIN: AccountFields = {
  role: "admin",
  name: "Helena Prado",
  email: SAMPLE_LOGINS.admin,
};

export const SAMPLE_TEACHERS: AccountFields[] = [
  { role: "teacher", name: "Lia Tavares", email: SAMPLE_LOGINS.teacher },
  { role: "teacher", name: "Caio Menezes", email: "caio@remada.test" },
  { role: "teacher", name: "Téo Braga", email: "teo@remada.test" },
];

export const SAMPLE_STUDENTS: AccountFields[] = [
  { role: "student", name: "Marina Costa", email: SAMPLE_LOGINS.student, level: "intermediate" },
  ...Array.from({ length: GENERATED_STUDENT_COUNT }, (_, index) => generateStudent(index)),
];

export const STUDENT_WITHOUT_CREDITS: AccountFields = {
  role: "student",
  name: "Davi Rocha",
  email: SAMPLE_LOGINS["student, no credits"],
  level: "beginner",
};
