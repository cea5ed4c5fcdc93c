import { defineStrings } from '@/lib/i18n';

export const useStrings = defineStrings('import', {
  en: {
    title: 'Import',
    rows_one: '{{count, number}} row',
    rows_other: '{{count, number}} rows',
    file: {
      heading: 'Update numbers from a spreadsheet',
      lead: 'Give each row a number and any of the other three.',
      example: {
        msisdn: '050 123 45 67',
        label: 'Canteen',
        costCentre: 'Office',
        monthlyLimit: '250.50',
      },
      rules: {
        preview: 'You see every change before it is saved.',
        blank: 'A blank cell keeps the current value.',
        existing: 'Only numbers on your contract are updated. None is added.',
      },
      choose: 'Choose a file',
      drop: 'Choose another file',
      limits: 'XLSX or CSV, up to {{megabytes}} MB and {{rows, number}} rows',
    },
    columns: {
      title: 'Columns',
      sheet: 'Sheet',
      heading: 'Which column is which?',
      lead: 'Choose the column with the numbers, and at least one other.',
      unnamed: 'Column {{number}}',
      none: 'Do not import',
    },
    preview: {
      title: 'Preview',
      changes: 'Changes: {{total, number}}',
      errors: 'Errors: {{total, number}}',
      unchanged: 'Unchanged: {{total, number}}',
      row: 'Row',
      rowNumber: 'Row {{row, number}}',
      unset: 'None',
      cause: 'What is wrong',
      none: 'Nothing to change',
      noneHint: 'No valid row of this file differs from what is already saved.',
      outdated: 'Nothing was saved',
      outdatedHint: 'Some numbers changed after the preview. Check this new one and save again.',
      edited: 'Just edited',
      leftOut_one: '{{count, number}} row with an error is left out',
      leftOut_other: '{{count, number}} rows with errors are left out',
      save_one: 'Update {{count, number}} number',
      save_other: 'Update {{count, number}} numbers',
    },
    saved: {
      title_one: '{{count, number}} number updated',
      title_other: '{{count, number}} numbers updated',
      hint: 'The import is kept in Activity, with each value before and after.',
      details: 'See what changed',
      select: 'Select for more changes',
      another: 'Import another file',
    },
    errors: {
      table_too_large: 'The file is over {{megabytes}} MB. Remove what is not needed, or split it.',
      table_too_long: 'The file has over {{rows, number}} rows. Split it into smaller ones.',
      table_unpacks_too_large:
        'The workbook unpacks to over {{megabytes}} MB. Save the sheet you need as CSV UTF-8.',
      table_not_utf8:
        'This file cannot be read. Save it as CSV UTF-8, or as XLSX with no password.',
      table_damaged: 'The file is damaged, or is not a workbook. Save it again as XLSX.',
      table_stray_cell:
        'A sheet has a cell far outside its table. Find it with Ctrl+End and delete it, or copy the table to a new workbook.',
      table_empty: 'The file has no rows to import.',
      table_open_quote:
        'Row {{row, number}} has a quotation mark out of place. Correct it, or save the file as XLSX.',
      import_no_number: 'The row has no number',
      import_unknown_number: 'This number is not on your contract',
      import_digits_cut:
        'The spreadsheet has cut this number’s digits. Format the column as text and enter it again.',
      import_repeated_number: 'Row {{otherRow, number}} has the same number with different values',
      import_other_header:
        'This row is under a different header, in row {{otherRow, number}}. Import that part as its own file.',
      import_formula_failed: 'A formula has failed in this cell',
      import_extra_cells:
        'The row has more cells than the header. Put a value such as 250,50 in quotation marks.',
    },
  },
  uk: {
    title: 'Імпорт',
    rows_one: '{{count, number}} рядок',
    rows_few: '{{count, number}} рядки',
    rows_many: '{{count, number}} рядків',
    file: {
      heading: 'Оновіть дані номерів із таблиці',
      lead: 'У кожному рядку вкажіть номер і будь-які з трьох інших значень.',
      example: {
        msisdn: '050 123 45 67',
        label: 'Їдальня',
        costCentre: 'Офіс',
        monthlyLimit: '250,50',
      },
      rules: {
        preview: 'Ви побачите всі зміни перед збереженням.',
        blank: 'Порожня клітинка залишає поточне значення.',
        existing: 'Оновлюються лише номери з вашого договору. Нові не додаються.',
      },
      choose: 'Вибрати файл',
      drop: 'Вибрати інший файл',
      limits: 'XLSX або CSV, до {{megabytes}} МБ і {{rows, number}} рядків',
    },
    columns: {
      title: 'Стовпці',
      sheet: 'Аркуш',
      heading: 'Що в якому стовпці?',
      lead: 'Виберіть стовпець із номерами та принаймні ще один.',
      unnamed: 'Стовпець {{number}}',
      none: 'Не імпортувати',
    },
    preview: {
      title: 'Попередній перегляд',
      changes: 'Зміни: {{total, number}}',
      errors: 'Помилки: {{total, number}}',
      unchanged: 'Без змін: {{total, number}}',
      row: 'Рядок',
      rowNumber: 'Рядок {{row, number}}',
      unset: 'Немає',
      cause: 'Що не так',
      none: 'Немає чого змінювати',
      noneHint: 'Жоден правильний рядок файлу не відрізняється від уже збереженого.',
      outdated: 'Нічого не збережено',
      outdatedHint:
        'Дані деяких номерів щойно змінилися. Перевірте оновлений список і збережіть ще раз.',
      edited: 'Щойно змінено',
      leftOut_one: '{{count, number}} рядок із помилкою буде пропущено',
      leftOut_few: '{{count, number}} рядки з помилками буде пропущено',
      leftOut_many: '{{count, number}} рядків із помилками буде пропущено',
      save_one: 'Оновити {{count, number}} номер',
      save_few: 'Оновити {{count, number}} номери',
      save_many: 'Оновити {{count, number}} номерів',
    },
    saved: {
      title_one: 'Оновлено {{count, number}} номер',
      title_few: 'Оновлено {{count, number}} номери',
      title_many: 'Оновлено {{count, number}} номерів',
      hint: 'Імпорт збережено в історії змін разом зі старими та новими значеннями.',
      details: 'Переглянути зміни',
      select: 'Вибрати для інших змін',
      another: 'Імпортувати інший файл',
    },
    errors: {
      table_too_large: 'Файл більший за {{megabytes}} МБ. Приберіть зайве або розділіть його.',
      table_too_long: 'У файлі понад {{rows, number}} рядків. Розділіть його на менші.',
      table_unpacks_too_large:
        'Розпакована книга більша за {{megabytes}} МБ. Збережіть потрібний аркуш як CSV UTF-8.',
      table_not_utf8:
        'Цей файл не вдається прочитати. Збережіть його як CSV UTF-8 або як XLSX без пароля.',
      table_damaged: 'Файл пошкоджений або не є книгою Excel. Збережіть його ще раз як XLSX.',
      table_stray_cell:
        'На аркуші є клітинка далеко поза таблицею. Знайдіть її через Ctrl+End і видаліть або скопіюйте таблицю в нову книгу.',
      table_empty: 'У файлі немає рядків для імпорту.',
      table_open_quote:
        'У рядку {{row, number}} лапки стоять не на місці. Виправте їх або збережіть файл як XLSX.',
      import_no_number: 'У рядку немає номера',
      import_unknown_number: 'Цього номера немає у вашому договорі',
      import_digits_cut:
        'Таблиця обрізала цифри цього номера. Задайте стовпцю текстовий формат і введіть номер знову.',
      import_repeated_number: 'У рядку {{otherRow, number}} той самий номер з іншими значеннями',
      import_other_header:
        'Цей рядок стоїть під іншим заголовком, у рядку {{otherRow, number}}. Імпортуйте цю частину окремим файлом.',
      import_formula_failed: 'У цій клітинці помилка формули',
      import_extra_cells:
        'У рядку більше клітинок, ніж у заголовку. Візьміть значення на зразок 250,50 у лапки.',
    },
  },
});
