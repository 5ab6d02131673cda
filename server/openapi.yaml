openapi: 3.0.3
info:
  title: Fernpay API
  version: 1.0.0
paths:
  /auto-withdrawal:
    get:
      operationId: getAutoWithdrawal
      tags:
      - auto_withdrawals
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AutoWithdrawal'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    put:
      operationId: saveAutoWithdrawal
      parameters:
      - in: header
        name: X-Step-Up-Token
        schema:
          type: string
        description: A token from POST /session/step-up.
        required: true
      tags:
      - auto_withdrawals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AutoWithdrawalTermsRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AutoWithdrawal'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: disableAutoWithdrawal
      parameters:
      - in: header
        name: X-Step-Up-Token
        schema:
          type: string
        description: A token from POST /session/step-up.
        required: true
      tags:
      - auto_withdrawals
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AutoWithdrawal'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /auto-withdrawal/runs:
    get:
      operationId: listAutoWithdrawalRuns
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - auto_withdrawals
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedAutoWithdrawalRunList'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /cards:
    get:
      operationId: listCards
      tags:
      - cards
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Card'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /cards/{card_id}/activate:
    post:
      operationId: activateCard
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: A repeat with the same key and body returns the first response.
        required: true
      - in: header
        name: X-Step-Up-Token
        schema:
          type: string
        description: A token from POST /session/step-up.
        required: true
      - in: path
        name: card_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cards
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CardActivationRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Card'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /cards/{card_id}/freeze:
    post:
      operationId: setCardFrozen
      parameters:
      - in: path
        name: card_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cards
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CardFreezeRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Card'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /cards/{card_id}/limit:
    post:
      operationId: setCardLimit
      parameters:
      - in: path
        name: card_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cards
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CardLimitRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Card'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /cards/{card_id}/pin:
    post:
      operationId: changeCardPin
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: A repeat with the same key and body returns the first response.
        required: true
      - in: header
        name: X-Step-Up-Token
        schema:
          type: string
        description: A token from POST /session/step-up.
        required: true
      - in: path
        name: card_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cards
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CardPinRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Card'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /cards/{card_id}/replace:
    post:
      operationId: replaceCard
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: A repeat with the same key and body returns the first response.
        required: true
      - in: header
        name: X-Step-Up-Token
        schema:
          type: string
        description: A token from POST /session/step-up.
        required: true
      - in: path
        name: card_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cards
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CardReplacementRequest'
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Card'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /cards/{card_id}/reveal:
    post:
      operationId: revealCard
      parameters:
      - in: header
        name: X-Step-Up-Token
        schema:
          type: string
        description: A token from POST /session/step-up.
        required: true
      - in: path
        name: card_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cards
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CardDetails'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /cards/order:
    post:
      operationId: orderCard
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: A repeat with the same key and body returns the first response.
        required: true
      - in: header
        name: X-Step-Up-Token
        schema:
          type: string
        description: A token from POST /session/step-up.
        required: true
      tags:
      - cards
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CardOrderRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Card'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /contracts:
    get:
      operationId: listContracts
      tags:
      - contracts
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Contract'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /contracts/{contract_id}:
    get:
      operationId: getContract
      parameters:
      - in: path
        name: contract_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contracts
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contract'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /contracts/{contract_id}/decline:
    post:
      operationId: declineContract
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: A repeat with the same key and body returns the first response.
        required: true
      - in: path
        name: contract_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contracts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContractDeclineRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contract'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /contracts/{contract_id}/document:
    get:
      operationId: getContractDocument
      parameters:
      - in: path
        name: contract_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: revision
        schema:
          type: integer
        description: If given, any other revision is refused with 409.
      tags:
      - contracts
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /contracts/{contract_id}/sign:
    post:
      operationId: signContract
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: A repeat with the same key and body returns the first response.
        required: true
      - in: header
        name: X-Step-Up-Token
        schema:
          type: string
        description: A token from POST /session/step-up.
        required: true
      - in: path
        name: contract_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - contracts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContractSignatureRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Contract'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /countries:
    get:
      operationId: listCountries
      tags:
      - core
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Country'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /currencies:
    get:
      operationId: listCurrencies
      tags:
      - core
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Currency'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /destinations:
    get:
      operationId: listDestinations
      tags:
      - withdrawals
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Destination'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createDestination
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: A repeat with the same key and body returns the first response.
        required: true
      - in: header
        name: X-Step-Up-Token
        schema:
          type: string
        description: A token from POST /session/step-up.
        required: true
      tags:
      - withdrawals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewDestinationRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Destination'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /destinations/{destination_id}:
    get:
      operationId: getDestination
      parameters:
      - in: header
        name: X-Step-Up-Token
        schema:
          type: string
        description: A token from POST /session/step-up.
        required: true
      - in: path
        name: destination_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - withdrawals
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnmaskedDestination'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateDestination
      parameters:
      - in: header
        name: X-Step-Up-Token
        schema:
          type: string
        description: A token from POST /session/step-up.
        required: true
      - in: path
        name: destination_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - withdrawals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedDestinationChangeRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Destination'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteDestination
      parameters:
      - in: path
        name: destination_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - withdrawals
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /devices:
    get:
      operationId: listDevices
      tags:
      - users
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Device'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: signOutOtherDevices
      tags:
      - users
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /devices/{device_id}:
    delete:
      operationId: signOutDevice
      parameters:
      - in: path
        name: device_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - users
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /earnings:
    get:
      operationId: listEarnings
      description: Returns each month that has a payslip, oldest first.
      tags:
      - payroll
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/MonthlyEarnings'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /employment:
    get:
      operationId: listEmployment
      description: Returns the pay details of each active contract.
      tags:
      - contracts
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Employment'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /expenses:
    get:
      operationId: listExpenses
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: 1cf1b327299e246b
          enum:
          - approved
          - draft
          - reimbursed
          - rejected
          - submitted
      tags:
      - expenses
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedExpenseList'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createExpense
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: A repeat with the same key and body returns the first response.
        required: true
      tags:
      - expenses
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/NewExpenseRequest'
          application/json:
            schema:
              $ref: '#/components/schemas/NewExpenseRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /expenses/{expense_id}:
    get:
      operationId: getExpense
      parameters:
      - in: path
        name: expense_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - expenses
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateExpense
      parameters:
      - in: path
        name: expense_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - expenses
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/PatchedExpenseChangesRequest'
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedExpenseChangesRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteExpense
      parameters:
      - in: path
        name: expense_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - expenses
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /expenses/{expense_id}/receipt:
    get:
      operationId: getExpenseReceipt
      parameters:
      - in: path
        name: expense_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - expenses
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /expenses/{expense_id}/submit:
    post:
      operationId: resubmitExpense
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: A repeat with the same key and body returns the first response.
        required: true
      - in: path
        name: expense_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - expenses
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ExpenseChangesRequest'
          application/json:
            schema:
              $ref: '#/components/schemas/ExpenseChangesRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /expenses/unreimbursed:
    get:
      operationId: listUnreimbursedExpenses
      description: List every expense that has not been paid, so that a client can
        group and total them.
      tags:
      - expenses
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Expense'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /fx:
    get:
      operationId: getFxRates
      tags:
      - fx
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FxRates'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /home:
    get:
      operationId: getHome
      tags:
      - activity
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Home'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /income:
    get:
      operationId: getIncomeSummary
      tags:
      - statements
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IncomeSummary'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /income/letter:
    get:
      operationId: getIncomeLetter
      parameters:
      - in: query
        name: addressee
        schema:
          type: string
          default: ''
          maxLength: 80
      tags:
      - statements
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /insurance/plans:
    get:
      operationId: listInsurancePlans
      tags:
      - insurance
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/InsurancePlan'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /insurance/policies:
    get:
      operationId: listPolicies
      description: Returns the worker's policies, newest first. Only the first can
        be in force.
      tags:
      - insurance
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Policy'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: buyPolicy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: A repeat with the same key and body returns the first response.
        required: true
      tags:
      - insurance
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PolicyPurchaseRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Policy'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /insurance/policies/{policy_id}/cancel:
    post:
      operationId: cancelPolicy
      parameters:
      - in: path
        name: policy_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - insurance
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Policy'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /insurance/policies/{policy_id}/dependents:
    post:
      operationId: addDependent
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: A repeat with the same key and body returns the first response.
        required: true
      - in: path
        name: policy_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - insurance
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewDependentRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Policy'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /insurance/policies/{policy_id}/dependents/{dependent_id}:
    delete:
      operationId: removeDependent
      parameters:
      - in: path
        name: dependent_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: policy_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - insurance
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Policy'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /insurance/policies/{policy_id}/pay:
    post:
      operationId: payOverduePremium
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: A repeat with the same key and body returns the first response.
        required: true
      - in: path
        name: policy_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - insurance
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Policy'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /insurance/policies/{policy_id}/resume:
    post:
      operationId: resumePolicy
      description: Undoes a cancellation.
      parameters:
      - in: path
        name: policy_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - insurance
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Policy'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /insurance/quote:
    post:
      operationId: quotePolicy
      description: Validates and prices a purchase. Writes nothing.
      tags:
      - insurance
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PolicyOrderRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PolicyQuote'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me:
    get:
      operationId: getProfile
      tags:
      - users
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateProfile
      tags:
      - users
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me/closing-withdrawal:
    get:
      operationId: getClosingEstimate
      parameters:
      - in: query
        name: destinationId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - privacy
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClosingEstimate'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createClosingWithdrawal
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: A repeat with the same key and body returns the first response.
        required: true
      - in: header
        name: X-Step-Up-Token
        schema:
          type: string
        description: A token from POST /session/step-up.
        required: true
      tags:
      - privacy
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClosingWithdrawalRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Withdrawal'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me/deletion:
    get:
      operationId: getDeletionOverview
      tags:
      - privacy
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionOverview'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: requestDeletion
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: A repeat with the same key and body returns the first response.
        required: true
      - in: header
        name: X-Step-Up-Token
        schema:
          type: string
        description: A token from POST /session/step-up.
        required: true
      tags:
      - privacy
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionOverview'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: cancelDeletion
      tags:
      - privacy
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeletionOverview'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me/email-confirmation:
    post:
      operationId: confirmEmail
      description: Confirms the address with the token of a link that this worker
        requested.
      tags:
      - contracts
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailConfirmationRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me/email-confirmation/link:
    post:
      operationId: sendEmailConfirmationLink
      tags:
      - contracts
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /me/export:
    get:
      operationId: exportData
      parameters:
      - in: header
        name: X-Step-Up-Token
        schema:
          type: string
        description: A token from POST /session/step-up.
        required: true
      tags:
      - privacy
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notifications:
    get:
      operationId: listNotifications
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - notifications
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedNotificationList'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notifications/{notification_id}/read:
    post:
      operationId: markNotificationRead
      parameters:
      - in: path
        name: notification_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkReadRequest'
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notifications/preferences:
    get:
      operationId: listNotificationPreferences
      tags:
      - notifications
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/NotificationPreference'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: updateNotificationPreference
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationPreferenceChangeRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPreference'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /notifications/unread-count:
    get:
      operationId: getUnreadCount
      tags:
      - notifications
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadCount'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /ocr:
    post:
      operationId: readReceipt
      tags:
      - ocr
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ReceiptImageRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReceiptReading'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /payout-methods:
    get:
      operationId: getPayoutMethods
      tags:
      - withdrawals
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayoutTerms'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /payslips:
    get:
      operationId: listPayslips
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: paydayFrom
        schema:
          type: string
          format: date
      - in: query
        name: paydayTo
        schema:
          type: string
          format: date
      tags:
      - payroll
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedPayslipList'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /payslips/{payslip_id}:
    get:
      operationId: getPayslip
      parameters:
      - in: path
        name: payslip_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payroll
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PayslipDetail'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /payslips/{payslip_id}/document:
    get:
      operationId: getPayslipDocument
      parameters:
      - in: path
        name: payslip_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - payroll
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /quote:
    get:
      operationId: getQuote
      parameters:
      - in: query
        name: amountCents
        schema:
          type: integer
        required: true
      - in: query
        name: currency
        schema:
          type: string
          minLength: 1
        required: true
      - in: query
        name: destinationId
        schema:
          type: string
          format: uuid
      tags:
      - withdrawals
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Quote'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /session:
    get:
      operationId: getSession
      description: Returns the signed-in worker.
      tags:
      - authentication
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: createSession
      description: Signs in with a Google ID token.
      tags:
      - authentication
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NewSession'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: deleteSession
      description: Signs this device out.
      tags:
      - authentication
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /session/push-token:
    put:
      operationId: registerPushToken
      description: Stores the Expo push token of this device until its session ends.
      tags:
      - notifications
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '204':
          description: No response body
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /session/step-up:
    post:
      operationId: createStepUpToken
      tags:
      - authentication
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StepUpRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StepUp'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /statement:
    get:
      operationId: getStatement
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive. A future date means today.
        required: true
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        required: true
      tags:
      - statements
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Statement'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /statement/csv:
    get:
      operationId: getStatementCsv
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive. A future date means today.
        required: true
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        required: true
      tags:
      - statements
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /statement/pdf:
    get:
      operationId: getStatementPdf
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive. A future date means today.
        required: true
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        required: true
      tags:
      - statements
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /timeoff:
    get:
      operationId: listTimeOff
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      tags:
      - timeoff
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTimeOffList'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    post:
      operationId: requestTimeOff
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: A repeat with the same key and body returns the first response.
        required: true
      tags:
      - timeoff
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewTimeOffRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeOff'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /timeoff/{time_off_id}:
    get:
      operationId: getTimeOff
      parameters:
      - in: path
        name: time_off_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - timeoff
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeOff'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    patch:
      operationId: updateTimeOff
      parameters:
      - in: path
        name: time_off_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - timeoff
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTimeOffChangesRequest'
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeOff'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
    delete:
      operationId: cancelTimeOff
      description: Cancel a pending request. It stays in the list.
      parameters:
      - in: path
        name: time_off_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - timeoff
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TimeOff'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /timeoff/balances:
    get:
      operationId: listLeaveBalances
      tags:
      - timeoff
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/LeaveBalance'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /transactions:
    get:
      operationId: listTransactions
      parameters:
      - in: query
        name: cardId
        schema:
          type: string
          format: uuid
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: search
        schema:
          type: string
        description: Part of the counterparty, ignoring letter case and accents.
      - in: query
        name: status
        schema:
          type: string
          x-spec-enum-id: 79992b2df2999e63
          enum:
          - completed
          - failed
          - pending
          - processing
          - reversed
      - in: query
        name: type
        schema:
          type: string
          x-spec-enum-id: 3e0a5599d3a6651c
          enum:
          - card_spend
          - fee
          - insurance_premium
          - payroll_in
          - refund
          - withdrawal
      tags:
      - activity
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedTransactionList'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /transactions/{transaction_id}:
    get:
      operationId: getTransaction
      parameters:
      - in: path
        name: transaction_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - activity
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TransactionDetail'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /withdrawals:
    post:
      operationId: createWithdrawal
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
        description: A repeat with the same key and body returns the first response.
        required: true
      - in: header
        name: X-Step-Up-Token
        schema:
          type: string
        description: A token from POST /session/step-up.
        required: true
      tags:
      - withdrawals
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NewWithdrawalRequest'
        required: true
      security:
      - sessionToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Withdrawal'
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
  /withdrawals/{withdrawal_id}/receipt:
    get:
      operationId: getWithdrawalReceipt
      parameters:
      - in: path
        name: withdrawal_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - statements
      security:
      - sessionToken: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: The request was refused or failed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorBody'
components:
  schemas:
    Address:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        line1:
          type: string
          maxLength: 120
        line2:
          type: string
          default: ''
          maxLength: 120
        city:
          type: string
          maxLength: 80
        region:
          type: string
          default: ''
          maxLength: 80
        postalCode:
          type: string
          default: ''
          maxLength: 20
        country:
          type: string
      required:
      - city
      - country
      - line1
    AddressFieldFormat:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        label:
          type: string
        isRequired:
          type: boolean
        example:
          type: string
      required:
      - example
      - isRequired
      - label
    AddressRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        line1:
          type: string
          minLength: 1
          maxLength: 120
        line2:
          type: string
          default: ''
          maxLength: 120
        city:
          type: string
          minLength: 1
          maxLength: 80
        region:
          type: string
          default: ''
          maxLength: 80
        postalCode:
          type: string
          default: ''
          maxLength: 20
        country:
          type: string
          minLength: 1
      required:
      - city
      - country
      - line1
    Allowance:
      type: object
      description: Renders a model. Its fields are read-only, so the schema marks
        each as always present.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
          maxLength: 100
        amount:
          type: string
          readOnly: true
        frequency:
          enum:
          - monthly
          - one_off
          type: string
          x-spec-enum-id: dc5a972afe15f873
          readOnly: true
        startDate:
          type: string
          format: date
          readOnly: true
          description: First day on which a monthly allowance accrues.
        endDate:
          type: string
          format: date
          readOnly: true
          nullable: true
          description: Last such day.
      required:
      - amount
      - endDate
      - frequency
      - id
      - name
      - startDate
    AutoWithdrawal:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        rule:
          allOf:
          - $ref: '#/components/schemas/AutoWithdrawalRule'
          nullable: true
          description: Null while it is off.
        nextPremiumCents:
          type: integer
        lastPayCents:
          type: integer
          nullable: true
        minimumCents:
          type: integer
      required:
      - lastPayCents
      - minimumCents
      - nextPremiumCents
      - rule
    AutoWithdrawalRule:
      type: object
      description: Renders a model. Its fields are read-only, so the schema marks
        each as always present.
      properties:
        destination:
          allOf:
          - $ref: '#/components/schemas/Destination'
          readOnly: true
          nullable: true
          description: Null after it is deleted.
        mode:
          enum:
          - all
          - percentage
          - fixed
          type: string
          x-spec-enum-id: a64a8f5862500066
          readOnly: true
        percentage:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
          nullable: true
        fixedCents:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - destination
      - fixedCents
      - mode
      - percentage
    AutoWithdrawalRun:
      type: object
      description: Renders a model. Its fields are read-only, so the schema marks
        each as always present.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        credit:
          allOf:
          - $ref: '#/components/schemas/RunTransaction'
          readOnly: true
        withdrawal:
          allOf:
          - $ref: '#/components/schemas/RunTransaction'
          readOnly: true
          nullable: true
          description: Null if the run was skipped.
        reason:
          type: string
          readOnly: true
          description: Why the run was skipped, or sent less than the rule asks for.
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - credit
      - id
      - reason
      - withdrawal
    AutoWithdrawalTermsRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        destinationId:
          type: string
          format: uuid
        mode:
          enum:
          - all
          - percentage
          - fixed
          type: string
          x-spec-enum-id: a64a8f5862500066
        percentage:
          type: integer
          nullable: true
        fixedCents:
          type: integer
          maximum: 100000000000000
          format: int64
          nullable: true
      required:
      - destinationId
      - mode
    Card:
      type: object
      description: Renders a model. Its fields are read-only, so the schema marks
        each as always present.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - virtual
          - physical
          type: string
          x-spec-enum-id: 056bec9739f730d3
          readOnly: true
        state:
          enum:
          - ordered
          - shipped
          - inactive
          - active
          - frozen
          - cancelled
          type: string
          x-spec-enum-id: 946eed20f1fb1dae
          readOnly: true
        holderName:
          type: string
          readOnly: true
        last4:
          type: string
          description: Empty until activation, for which the worker reads the digits
            from the card.
          readOnly: true
        expiry:
          type: string
          readOnly: true
        limitMonthlyCents:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
          readOnly: true
          nullable: true
        spentThisMonthCents:
          type: integer
          readOnly: true
        limitResetsOn:
          type: string
          format: date
          readOnly: true
        isPinBlocked:
          type: boolean
          readOnly: true
        deliveryAddress:
          allOf:
          - $ref: '#/components/schemas/Address'
          readOnly: true
          nullable: true
        trackingNumber:
          type: string
          readOnly: true
          maxLength: 100
        createdAt:
          type: string
          format: date-time
          readOnly: true
        shippedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        deliveredAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - createdAt
      - deliveredAt
      - deliveryAddress
      - expiry
      - holderName
      - id
      - isPinBlocked
      - kind
      - last4
      - limitMonthlyCents
      - limitResetsOn
      - shippedAt
      - spentThisMonthCents
      - state
      - trackingNumber
    CardActivationRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        pin:
          type: string
          minLength: 1
        last4:
          type: string
          minLength: 1
      required:
      - last4
      - pin
    CardDetails:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        number:
          type: string
        expiry:
          type: string
        securityCode:
          type: string
      required:
      - expiry
      - number
      - securityCode
    CardFreezeRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        frozen:
          type: boolean
          default: true
    CardLimitRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        limitMonthlyCents:
          type: integer
          maximum: 100000000
          minimum: 0
          nullable: true
      required:
      - limitMonthlyCents
    CardOrderRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        address:
          $ref: '#/components/schemas/AddressRequest'
      required:
      - address
    CardPinRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        pin:
          type: string
          minLength: 1
      required:
      - pin
    CardReplacementRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        address:
          $ref: '#/components/schemas/AddressRequest'
    CardSpendSummary:
      type: object
      description: Renders a model. Its fields are read-only, so the schema marks
        each as always present.
      properties:
        cardLast4:
          type: string
          readOnly: true
        rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,12}(?:\.\d{0,12})?$
          readOnly: true
          nullable: true
          description: Units of `currency` per USD. The capture and the refunds use
            it too.
      required:
      - cardLast4
      - rate
    ClosingEstimate:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        sourceCents:
          type: integer
        rate:
          type: string
          format: decimal
          description: Units of the target currency per US dollar.
        targetCurrency:
          type: string
        targetAmount:
          type: string
        expectedOn:
          type: string
          format: date
      required:
      - expectedOn
      - rate
      - sourceCents
      - targetAmount
      - targetCurrency
    ClosingWithdrawalRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        destinationId:
          type: string
          format: uuid
      required:
      - destinationId
    Contract:
      type: object
      description: Renders a model. Its fields are read-only, so the schema marks
        each as always present.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        employerName:
          type: string
          readOnly: true
        fullName:
          type: string
          readOnly: true
          maxLength: 200
        role:
          type: string
          readOnly: true
          maxLength: 200
        type:
          enum:
          - ongoing
          - fixed
          - milestone
          type: string
          x-spec-enum-id: 041055a2b3d75bf1
          readOnly: true
        status:
          enum:
          - pending_signature
          - active
          - ended
          - terminated
          type: string
          x-spec-enum-id: de5a3988f9d3eb7c
          readOnly: true
        startDate:
          type: string
          format: date
          readOnly: true
        endDate:
          type: string
          format: date
          readOnly: true
          nullable: true
          description: Before `start_date` if the contract was terminated before it
            began.
        baseSalary:
          type: string
          readOnly: true
        payCurrency:
          type: string
          readOnly: true
          maxLength: 3
        payFrequency:
          enum:
          - monthly
          - biweekly
          - weekly
          type: string
          x-spec-enum-id: 2911be89e51e7567
          readOnly: true
        annualLeaveDays:
          type: string
          format: decimal
          pattern: ^-?\d{0,3}(?:\.\d{0,1})?$
          readOnly: true
        employment:
          allOf:
          - $ref: '#/components/schemas/Employment'
          readOnly: true
        revision:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
          description: Identifies the terms and document that the worker reads and
            signs.
        documentUrl:
          type: string
          readOnly: true
        documentSha256:
          type: string
          readOnly: true
          maxLength: 64
        signedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          description: A contract without it is never paid.
        signedName:
          type: string
          readOnly: true
          description: As the worker typed it. Empty if signed elsewhere.
          maxLength: 200
        declinedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        terminationNote:
          type: string
          readOnly: true
          description: The worker's if declined, otherwise the employer's.
          maxLength: 500
      required:
      - annualLeaveDays
      - baseSalary
      - declinedAt
      - documentSha256
      - documentUrl
      - employerName
      - employment
      - endDate
      - fullName
      - id
      - payCurrency
      - payFrequency
      - revision
      - role
      - signedAt
      - signedName
      - startDate
      - status
      - terminationNote
      - type
    ContractDeclineRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        note:
          type: string
          minLength: 1
          maxLength: 500
      required:
      - note
    ContractSignatureRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        signedName:
          type: string
          minLength: 1
          maxLength: 200
        revision:
          type: integer
          description: The revision whose document the worker read.
      required:
      - revision
      - signedName
    Country:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        code:
          type: string
        name:
          type: string
        currency:
          type: string
        region:
          allOf:
          - $ref: '#/components/schemas/AddressFieldFormat'
          nullable: true
        postalCode:
          allOf:
          - $ref: '#/components/schemas/AddressFieldFormat'
          nullable: true
      required:
      - code
      - currency
      - name
      - postalCode
      - region
    CryptoNetwork:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        code:
          enum:
          - ethereum
          - tron
          - solana
          - avalanche
          - polygon
          - arbitrum
          - optimism
          - base
          type: string
          x-spec-enum-id: 5347591053c2ccd6
        name:
          type: string
        currencies:
          type: array
          items:
            type: string
      required:
      - code
      - currencies
      - name
    Currency:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        code:
          type: string
        name:
          type: string
        digits:
          type: integer
        isStablecoin:
          type: boolean
      required:
      - code
      - digits
      - isStablecoin
      - name
    DeletionBlocker:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        code:
          enum:
          - balance
          - small_balance
          - pending_withdrawal
          - pending_card_spend
          type: string
          x-spec-enum-id: 8f85534c16b85ff8
        amountCents:
          type: integer
        reason:
          type: string
      required:
      - amountCents
      - code
      - reason
    DeletionOverview:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        deletionStatus:
          enum:
          - none
          - requested
          - processing
          - done
          type: string
          x-spec-enum-id: d59dd20a017a3435
        dueAt:
          type: string
          format: date-time
          nullable: true
        blockers:
          type: array
          items:
            $ref: '#/components/schemas/DeletionBlocker'
        openContracts:
          type: array
          items:
            $ref: '#/components/schemas/OpenContract'
        insurancePlanName:
          type: string
          nullable: true
        unpaidExpenseCount:
          type: integer
      required:
      - blockers
      - deletionStatus
      - dueAt
      - insurancePlanName
      - openContracts
      - unpaidExpenseCount
    Dependent:
      type: object
      description: Renders a model. Its fields are read-only, so the schema marks
        each as always present.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
          maxLength: 200
        relation:
          enum:
          - spouse
          - child
          - parent
          - other
          type: string
          x-spec-enum-id: 98c21558d2762c32
          readOnly: true
        birthDate:
          type: string
          format: date
          readOnly: true
        isEligibleAtRenewal:
          type: boolean
          readOnly: true
      required:
      - birthDate
      - id
      - isEligibleAtRenewal
      - name
      - relation
    DependentDetailsRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        relation:
          enum:
          - spouse
          - child
          - parent
          - other
          type: string
          x-spec-enum-id: 98c21558d2762c32
        birthDate:
          type: string
          format: date
      required:
      - birthDate
      - name
      - relation
    Destination:
      type: object
      description: Renders a model. Its fields are read-only, so the schema marks
        each as always present.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        type:
          enum:
          - bank
          - wise
          - paypal
          - payoneer
          - crypto
          type: string
          x-spec-enum-id: fb30feadba4f0151
          readOnly: true
        label:
          type: string
          readOnly: true
          maxLength: 60
        currency:
          type: string
          readOnly: true
          maxLength: 4
        summary:
          type: string
          readOnly: true
        verified:
          type: boolean
          readOnly: true
          description: The details are valid and no payout to them has been refused.
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - currency
      - id
      - label
      - summary
      - type
      - verified
    DestinationDetails:
      type: object
      description: |-
        The fields by type.

        bank: holderName, holderAddress, and iban or accountNumber with bankCode. wise: holderName and
        email. paypal and payoneer: email. crypto: network and address.
      properties:
        holderName:
          type: string
          maxLength: 140
        holderAddress:
          $ref: '#/components/schemas/Address'
        iban:
          type: string
          maxLength: 80
        accountNumber:
          type: string
          maxLength: 80
        bankCode:
          type: string
          maxLength: 40
        email:
          type: string
          maxLength: 127
        network:
          type: string
          maxLength: 40
        address:
          type: string
          maxLength: 120
    DestinationDetailsRequest:
      type: object
      description: |-
        The fields by type.

        bank: holderName, holderAddress, and iban or accountNumber with bankCode. wise: holderName and
        email. paypal and payoneer: email. crypto: network and address.
      properties:
        holderName:
          type: string
          maxLength: 140
        holderAddress:
          $ref: '#/components/schemas/AddressRequest'
        iban:
          type: string
          maxLength: 80
        accountNumber:
          type: string
          maxLength: 80
        bankCode:
          type: string
          maxLength: 40
        email:
          type: string
          maxLength: 127
        network:
          type: string
          maxLength: 40
        address:
          type: string
          maxLength: 120
    Device:
      type: object
      description: Renders a model. Its fields are read-only, so the schema marks
        each as always present.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        deviceName:
          type: string
          readOnly: true
          maxLength: 100
        isCurrent:
          type: boolean
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
        lastUsedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - deviceName
      - id
      - isCurrent
      - lastUsedAt
    EmailConfirmationRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - token
    Employment:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        contractId:
          type: string
          format: uuid
        payCurrency:
          type: string
        payFrequency:
          enum:
          - monthly
          - biweekly
          - weekly
          type: string
          x-spec-enum-id: 2911be89e51e7567
        baseSalary:
          type: string
          description: Per pay period.
        monthlySalary:
          type: string
        totalMonthly:
          type: string
        allowances:
          type: array
          items:
            $ref: '#/components/schemas/Allowance'
        oneOffAllowances:
          type: array
          items:
            $ref: '#/components/schemas/Allowance'
        upcomingAllowances:
          type: array
          items:
            $ref: '#/components/schemas/Allowance'
        upcomingSalaryChanges:
          type: array
          items:
            $ref: '#/components/schemas/SalaryChange'
        nextPayday:
          type: string
          format: date
          nullable: true
      required:
      - allowances
      - baseSalary
      - contractId
      - monthlySalary
      - nextPayday
      - oneOffAllowances
      - payCurrency
      - payFrequency
      - totalMonthly
      - upcomingAllowances
      - upcomingSalaryChanges
    ErrorBody:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        code:
          type: string
        reason:
          type: string
        fieldErrors:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - fieldErrors
      - reason
    Expense:
      type: object
      description: Renders a model. Its fields are read-only, so the schema marks
        each as always present.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        contractId:
          type: string
          format: uuid
          readOnly: true
        employerName:
          type: string
          readOnly: true
        status:
          enum:
          - draft
          - submitted
          - approved
          - rejected
          - reimbursed
          type: string
          x-spec-enum-id: 1cf1b327299e246b
          readOnly: true
        merchant:
          type: string
          readOnly: true
          maxLength: 200
        date:
          type: string
          format: date
          readOnly: true
        amount:
          type: string
          readOnly: true
        currency:
          type: string
          readOnly: true
          maxLength: 3
        rate:
          type: string
          format: decimal
          pattern: ^-?\d{0,10}(?:\.\d{0,10})?$
          readOnly: true
          nullable: true
        usdCents:
          type: integer
          maximum: 9223372036854775807
          minimum: -9223372036854775808
          format: int64
          readOnly: true
          nullable: true
          description: Empty until there is a rate.
        category:
          enum:
          - travel
          - meals
          - equipment
          - software
          - other
          type: string
          x-spec-enum-id: 62db21d0a6e98ab8
          readOnly: true
        note:
          type: string
          readOnly: true
          maxLength: 1000
        receiptUri:
          type: string
          nullable: true
          readOnly: true
          description: Path of the receipt image.
        ocrConfidence:
          type: number
          format: double
          readOnly: true
          nullable: true
        isDuplicate:
          type: boolean
          readOnly: true
          description: An earlier expense has the same date, amount and currency.
        reviewerNote:
          type: string
          readOnly: true
          maxLength: 1000
        submittedAt:
          type: string
          format: date-time
          readOnly: true
          description: Time of the latest submission.
        reviewedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        expectedPayDate:
          type: string
          format: date
          nullable: true
          readOnly: true
        reimbursedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - amount
      - category
      - contractId
      - currency
      - date
      - employerName
      - expectedPayDate
      - id
      - isDuplicate
      - merchant
      - note
      - ocrConfidence
      - rate
      - receiptUri
      - reimbursedAt
      - reviewedAt
      - reviewerNote
      - status
      - submittedAt
      - usdCents
    ExpenseChangesRequest:
      type: object
      description: An omitted field keeps its value.
      properties:
        merchant:
          type: string
          minLength: 1
          maxLength: 200
        date:
          type: string
          format: date
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,4})?$
        currency:
          type: string
          minLength: 1
        category:
          enum:
          - travel
          - meals
          - equipment
          - software
          - other
          type: string
          x-spec-enum-id: 62db21d0a6e98ab8
        note:
          type: string
          maxLength: 1000
        receipt:
          type: string
          format: binary
        ocrConfidence:
          type: number
          format: double
          maximum: 1
          minimum: 0
          nullable: true
        removeReceipt:
          type: boolean
    FieldConfidence:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        merchant:
          type: number
          format: double
        date:
          type: number
          format: double
        amount:
          type: number
          format: double
        currency:
          type: number
          format: double
        category:
          type: number
          format: double
      required:
      - amount
      - category
      - currency
      - date
      - merchant
    FxRates:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        base:
          type: string
        rates:
          type: object
          additionalProperties:
            type: number
            format: double
        fetchedAt:
          type: string
          format: date-time
          nullable: true
          description: Time of the oldest rate.
      required:
      - base
      - fetchedAt
      - rates
    Home:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        wallet:
          $ref: '#/components/schemas/Wallet'
        transactions:
          type: array
          items:
            $ref: '#/components/schemas/Transaction'
        nextPayday:
          type: string
          format: date
          nullable: true
        unsignedContracts:
          type: array
          items:
            $ref: '#/components/schemas/UnsignedContract'
      required:
      - nextPayday
      - transactions
      - unsignedContracts
      - wallet
    IncomeSummary:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        workerName:
          type: string
        employerNames:
          type: array
          items:
            type: string
          description: Empty if no letter can be issued.
        monthCount:
          type: integer
        totalCents:
          type: integer
        averageCents:
          type: integer
      required:
      - averageCents
      - employerNames
      - monthCount
      - totalCents
      - workerName
    InsurancePlan:
      type: object
      description: Renders a model. Its fields are read-only, so the schema marks
        each as always present.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          readOnly: true
          maxLength: 60
        tier:
          type: string
          readOnly: true
          maxLength: 30
        premiumCents:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
          readOnly: true
        dependentPremiumCents:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
          readOnly: true
        coverage:
          type: string
          readOnly: true
          description: One benefit per line.
      required:
      - coverage
      - dependentPremiumCents
      - id
      - name
      - premiumCents
      - tier
    LeaveBalance:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        contractId:
          type: string
          format: uuid
        year:
          type: integer
        leaveType:
          enum:
          - annual
          - sick
          - unpaid
          - other
          type: string
          x-spec-enum-id: e28fc9c8cbaf2654
        entitledDays:
          type: number
          format: double
          nullable: true
          description: Null if there is no cap.
        usedDays:
          type: number
          format: double
          description: Approved and pending days.
        pendingDays:
          type: number
          format: double
      required:
      - contractId
      - entitledDays
      - leaveType
      - pendingDays
      - usedDays
      - year
    MarkReadRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        includeOlder:
          type: boolean
          default: false
    MonthlyEarnings:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        month:
          type: string
          format: date
          description: First day of the month.
        paidCents:
          type: integer
        salaryCents:
          type: integer
        allowanceCents:
          type: integer
        milestoneCents:
          type: integer
        leaveCents:
          type: integer
        adjustmentCents:
          type: integer
        expenseCents:
          type: integer
      required:
      - adjustmentCents
      - allowanceCents
      - expenseCents
      - leaveCents
      - milestoneCents
      - month
      - paidCents
      - salaryCents
    NewDependentRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 200
        relation:
          enum:
          - spouse
          - child
          - parent
          - other
          type: string
          x-spec-enum-id: 98c21558d2762c32
        birthDate:
          type: string
          format: date
        expectedChargeCents:
          type: integer
          description: The amount that the worker was shown. Any other is refused
            with 409.
      required:
      - birthDate
      - name
      - relation
    NewDestinationRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        type:
          enum:
          - bank
          - wise
          - paypal
          - payoneer
          - crypto
          type: string
          x-spec-enum-id: fb30feadba4f0151
        label:
          type: string
          maxLength: 60
        currency:
          type: string
          minLength: 1
        details:
          $ref: '#/components/schemas/DestinationDetailsRequest'
      required:
      - currency
      - details
      - type
    NewExpenseRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        merchant:
          type: string
          minLength: 1
          maxLength: 200
        date:
          type: string
          format: date
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,4})?$
        currency:
          type: string
          minLength: 1
        category:
          enum:
          - travel
          - meals
          - equipment
          - software
          - other
          type: string
          x-spec-enum-id: 62db21d0a6e98ab8
        note:
          type: string
          maxLength: 1000
        receipt:
          type: string
          format: binary
        ocrConfidence:
          type: number
          format: double
          maximum: 1
          minimum: 0
          nullable: true
        contractId:
          type: string
          format: uuid
      required:
      - amount
      - category
      - currency
      - date
      - merchant
    NewSession:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        awaiting:
          type: boolean
          description: True while the worker has no contract.
        user:
          $ref: '#/components/schemas/User'
        sessionToken:
          type: string
        deviceSecret:
          type: string
      required:
      - awaiting
      - deviceSecret
      - sessionToken
      - user
    NewTimeOffRequest:
      type: object
      description: '`contractId` may be omitted by a worker who has only ever signed
        one contract.'
      properties:
        leaveType:
          enum:
          - annual
          - sick
          - unpaid
          - other
          type: string
          x-spec-enum-id: e28fc9c8cbaf2654
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        halfDay:
          type: boolean
        note:
          type: string
          maxLength: 1000
        contractId:
          type: string
          format: uuid
      required:
      - endDate
      - leaveType
      - startDate
    NewWithdrawalRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        quoteToken:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - quoteToken
    Notification:
      type: object
      description: Renders a model. Its fields are read-only, so the schema marks
        each as always present.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        category:
          enum:
          - pay
          - withdrawals
          - cards
          - reviews
          - contracts
          - insurance
          - security
          type: string
          x-spec-enum-id: 288cd67ebdddee84
          readOnly: true
        title:
          type: string
          readOnly: true
        body:
          type: string
          readOnly: true
        link:
          type: string
          readOnly: true
          description: Deep link path, such as "transactions/<id>".
        resources:
          type: array
          items:
            enum:
            - session
            - wallet
            - destinations
            - auto_withdrawal
            - cards
            - expenses
            - timeoff
            - contracts
            - insurance
            - payslips
            - notifications
            type: string
            x-spec-enum-id: c4574e57e154320b
          readOnly: true
          description: What the app must refetch.
        createdAt:
          type: string
          format: date-time
          readOnly: true
        readAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - body
      - category
      - createdAt
      - id
      - link
      - readAt
      - resources
      - title
    NotificationPreference:
      type: object
      description: Renders a model. Its fields are read-only, so the schema marks
        each as always present.
      properties:
        category:
          enum:
          - pay
          - withdrawals
          - cards
          - reviews
          - contracts
          - insurance
          - security
          type: string
          x-spec-enum-id: 288cd67ebdddee84
          readOnly: true
        isPushEnabled:
          type: boolean
          readOnly: true
        isEmailEnabled:
          type: boolean
          readOnly: true
      required:
      - category
      - isEmailEnabled
      - isPushEnabled
    NotificationPreferenceChangeRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        category:
          enum:
          - pay
          - withdrawals
          - cards
          - reviews
          - contracts
          - insurance
          - security
          type: string
          x-spec-enum-id: 288cd67ebdddee84
        isPushEnabled:
          type: boolean
        isEmailEnabled:
          type: boolean
      required:
      - category
    OpenContract:
      type: object
      description: Renders a model. Its fields are read-only, so the schema marks
        each as always present.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        role:
          type: string
          readOnly: true
          maxLength: 200
        employerName:
          type: string
          readOnly: true
      required:
      - employerName
      - id
      - role
    PaginatedAutoWithdrawalRunList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/AutoWithdrawalRun'
        next:
          type: string
          nullable: true
    PaginatedExpenseList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Expense'
        next:
          type: string
          nullable: true
    PaginatedNotificationList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        next:
          type: string
          nullable: true
    PaginatedPayslipList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Payslip'
        next:
          type: string
          nullable: true
    PaginatedTimeOffList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/TimeOff'
        next:
          type: string
          nullable: true
    PaginatedTransactionList:
      type: object
      required:
      - results
      - next
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/Transaction'
        next:
          type: string
          nullable: true
    PatchedDestinationChangeRequest:
      type: object
      description: Each field is optional. `details` replaces all of the previous
        details.
      properties:
        type:
          enum:
          - bank
          - wise
          - paypal
          - payoneer
          - crypto
          type: string
          x-spec-enum-id: fb30feadba4f0151
        label:
          type: string
          maxLength: 60
        currency:
          type: string
          minLength: 1
        details:
          $ref: '#/components/schemas/DestinationDetailsRequest'
    PatchedExpenseChangesRequest:
      type: object
      description: An omitted field keeps its value.
      properties:
        merchant:
          type: string
          minLength: 1
          maxLength: 200
        date:
          type: string
          format: date
        amount:
          type: string
          format: decimal
          pattern: ^-?\d{0,15}(?:\.\d{0,4})?$
        currency:
          type: string
          minLength: 1
        category:
          enum:
          - travel
          - meals
          - equipment
          - software
          - other
          type: string
          x-spec-enum-id: 62db21d0a6e98ab8
        note:
          type: string
          maxLength: 1000
        receipt:
          type: string
          format: binary
        ocrConfidence:
          type: number
          format: double
          maximum: 1
          minimum: 0
          nullable: true
        removeReceipt:
          type: boolean
    PatchedProfileRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        fullName:
          type: string
          minLength: 1
          maxLength: 200
        country:
          type: string
          minLength: 1
        timeZone:
          type: string
          minLength: 1
        themePref:
          enum:
          - system
          - light
          - dark
          type: string
          x-spec-enum-id: 37a5dcfe86772478
    PatchedTimeOffChangesRequest:
      type: object
      description: An omitted field keeps its value.
      properties:
        leaveType:
          enum:
          - annual
          - sick
          - unpaid
          - other
          type: string
          x-spec-enum-id: e28fc9c8cbaf2654
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        halfDay:
          type: boolean
        note:
          type: string
          maxLength: 1000
    PayoutMethod:
      type: object
      description: Renders a model. Its fields are read-only, so the schema marks
        each as always present.
      properties:
        type:
          enum:
          - bank
          - wise
          - paypal
          - payoneer
          - crypto
          type: string
          x-spec-enum-id: fb30feadba4f0151
          readOnly: true
        fixedFeeCents:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
        feeBasisPoints:
          type: integer
          maximum: 2147483647
          minimum: 0
          readOnly: true
          description: Hundredths of a percent of the source amount.
        businessDays:
          type: integer
          maximum: 32767
          minimum: 0
          readOnly: true
        expectedOn:
          type: string
          format: date
          readOnly: true
        currencies:
          type: array
          items:
            type: string
            maxLength: 4
          readOnly: true
        networks:
          type: array
          items:
            $ref: '#/components/schemas/CryptoNetwork'
          readOnly: true
      required:
      - businessDays
      - currencies
      - expectedOn
      - feeBasisPoints
      - fixedFeeCents
      - networks
      - type
    PayoutTerms:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        minimumCents:
          type: integer
        methods:
          type: array
          items:
            $ref: '#/components/schemas/PayoutMethod'
      required:
      - methods
      - minimumCents
    Payslip:
      type: object
      description: Renders a model. Its fields are read-only, so the schema marks
        each as always present.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        employerName:
          type: string
          readOnly: true
        role:
          type: string
          readOnly: true
        startDate:
          type: string
          format: date
          readOnly: true
          nullable: true
          description: First paid day. Empty without a salary.
        endDate:
          type: string
          format: date
          readOnly: true
          nullable: true
        payday:
          type: string
          format: date
          readOnly: true
        paidAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        netCents:
          type: integer
          maximum: 9223372036854775807
          minimum: -9223372036854775808
          format: int64
          readOnly: true
          description: The sum of its lines.
        transactionId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
      required:
      - employerName
      - endDate
      - id
      - netCents
      - paidAt
      - payday
      - role
      - startDate
      - title
      - transactionId
    PayslipDetail:
      type: object
      description: Renders a model. Its fields are read-only, so the schema marks
        each as always present.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        title:
          type: string
          readOnly: true
        employerName:
          type: string
          readOnly: true
        role:
          type: string
          readOnly: true
        startDate:
          type: string
          format: date
          readOnly: true
          nullable: true
          description: First paid day. Empty without a salary.
        endDate:
          type: string
          format: date
          readOnly: true
          nullable: true
        payday:
          type: string
          format: date
          readOnly: true
        paidAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        netCents:
          type: integer
          maximum: 9223372036854775807
          minimum: -9223372036854775808
          format: int64
          readOnly: true
          description: The sum of its lines.
        transactionId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        lines:
          type: array
          items:
            $ref: '#/components/schemas/PayslipLine'
          readOnly: true
      required:
      - employerName
      - endDate
      - id
      - lines
      - netCents
      - paidAt
      - payday
      - role
      - startDate
      - title
      - transactionId
    PayslipLine:
      type: object
      description: Renders a model. Its fields are read-only, so the schema marks
        each as always present.
      properties:
        kind:
          enum:
          - salary
          - allowance
          - one_off_allowance
          - milestone
          - adjustment
          - unpaid_leave
          - revoked_leave
          - expense
          - carried_forward
          type: string
          x-spec-enum-id: 79757669e7330314
          readOnly: true
        description:
          type: string
          readOnly: true
        detail:
          type: string
          readOnly: true
        conversionText:
          type: string
          readOnly: true
        usdCents:
          type: integer
          maximum: 9223372036854775807
          minimum: -9223372036854775808
          format: int64
          readOnly: true
      required:
      - conversionText
      - description
      - detail
      - kind
      - usdCents
    Policy:
      type: object
      description: Renders a model. Its fields are read-only, so the schema marks
        each as always present.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        planId:
          type: string
          format: uuid
          readOnly: true
        plan:
          allOf:
          - $ref: '#/components/schemas/InsurancePlan'
          readOnly: true
        status:
          enum:
          - active
          - cancelled
          - lapsed
          type: string
          x-spec-enum-id: 60de7e3b5b901b99
          readOnly: true
        hasEnded:
          type: boolean
          readOnly: true
        startDate:
          type: string
          format: date
          readOnly: true
        endDate:
          type: string
          format: date
          readOnly: true
          nullable: true
          description: Last day of cover, unless active.
        paidThrough:
          type: string
          format: date
          readOnly: true
        renewsOn:
          type: string
          format: date
          readOnly: true
          description: First day that is not paid for. Always a 1st.
        lapsesOn:
          type: string
          format: date
          nullable: true
          description: Return the day of the last attempt at an overdue renewal.
          readOnly: true
        refundDueCents:
          type: integer
          maximum: 9223372036854775807
          minimum: 0
          format: int64
          readOnly: true
          description: The price of the days before `start_date`, until it is refunded.
        nextPremiumCents:
          type: integer
          readOnly: true
        newDependentCents:
          type: integer
          readOnly: true
          description: What adding a dependent charges today.
        dependents:
          type: array
          items:
            $ref: '#/components/schemas/Dependent'
          readOnly: true
        removedDependents:
          type: array
          items:
            $ref: '#/components/schemas/Dependent'
          readOnly: true
          description: Those who stay covered until `paidThrough` only.
      required:
      - dependents
      - endDate
      - hasEnded
      - id
      - lapsesOn
      - newDependentCents
      - nextPremiumCents
      - paidThrough
      - plan
      - planId
      - refundDueCents
      - removedDependents
      - renewsOn
      - startDate
      - status
    PolicyOrderRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        planId:
          type: string
          format: uuid
        dependents:
          type: array
          items:
            $ref: '#/components/schemas/DependentDetailsRequest'
      required:
      - planId
    PolicyPurchaseRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        planId:
          type: string
          format: uuid
        dependents:
          type: array
          items:
            $ref: '#/components/schemas/DependentDetailsRequest'
        expectedTotalCents:
          type: integer
          description: The amount that the worker was shown. Any other is refused
            with 409.
      required:
      - planId
    PolicyQuote:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        plan:
          $ref: '#/components/schemas/InsurancePlan'
        startDate:
          type: string
          format: date
        renewsOn:
          type: string
          format: date
        totalCents:
          type: integer
        refundCents:
          type: integer
          description: Credited on `renewsOn`.
        nextPremiumCents:
          type: integer
        availableCents:
          type: integer
      required:
      - availableCents
      - nextPremiumCents
      - plan
      - refundCents
      - renewsOn
      - startDate
      - totalCents
    PushTokenRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 200
          pattern: ^Expo(nent)?PushToken\[[!-~]+\]$
      required:
      - token
    Quote:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        quoteToken:
          type: string
          nullable: true
          readOnly: true
        destinationId:
          type: string
          format: uuid
          nullable: true
        sourceCents:
          type: integer
        feeCents:
          type: integer
        rate:
          type: string
          format: decimal
          description: Units of the target currency per US dollar.
        targetCurrency:
          type: string
        targetAmount:
          type: string
        expectedOn:
          type: string
          format: date
        quoteExpiresAt:
          type: string
          format: date-time
        expiresInSeconds:
          type: integer
          readOnly: true
      required:
      - destinationId
      - expectedOn
      - expiresInSeconds
      - feeCents
      - quoteExpiresAt
      - quoteToken
      - rate
      - sourceCents
      - targetAmount
      - targetCurrency
    ReceiptImageRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        image:
          type: string
          format: binary
          description: JPEG, PNG, WebP or HEIC; up to 15 MB and 60 MP.
      required:
      - image
    ReceiptReading:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        merchant:
          type: string
          nullable: true
        date:
          type: string
          format: date
          nullable: true
        amount:
          type: string
          nullable: true
          description: A decimal.
        currency:
          type: string
          nullable: true
          description: An old receipt may be in a currency that has since been withdrawn.
        category:
          enum:
          - travel
          - meals
          - equipment
          - software
          - other
          type: string
          x-spec-enum-id: c9885e808aa29bd5
        confidence:
          type: number
          format: double
          description: Of the amount with its currency, from 0 to 1.
        fieldConfidence:
          $ref: '#/components/schemas/FieldConfidence'
      required:
      - amount
      - category
      - confidence
      - currency
      - date
      - fieldConfidence
      - merchant
    RunTransaction:
      type: object
      description: Renders a model. Its fields are read-only, so the schema marks
        each as always present.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        amountCents:
          type: integer
          maximum: 9223372036854775807
          minimum: -9223372036854775808
          format: int64
          readOnly: true
          description: Negative for an outflow.
        counterparty:
          type: string
          readOnly: true
          description: 'Never personal data: the ledger outlives deletion.'
        status:
          enum:
          - pending
          - processing
          - completed
          - failed
          - reversed
          type: string
          x-spec-enum-id: 79992b2df2999e63
          readOnly: true
      required:
      - amountCents
      - counterparty
      - id
      - status
    SalaryChange:
      type: object
      description: Renders a model. Its fields are read-only, so the schema marks
        each as always present.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        effectiveDate:
          type: string
          format: date
          readOnly: true
          description: First day of a pay period.
        baseSalary:
          type: string
          readOnly: true
      required:
      - baseSalary
      - effectiveDate
      - id
    Session:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        awaiting:
          type: boolean
          description: True while the worker has no contract.
        user:
          $ref: '#/components/schemas/User'
      required:
      - awaiting
      - user
    SignInRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        idToken:
          type: string
          minLength: 1
          maxLength: 8192
        deviceName:
          type: string
          default: ''
          maxLength: 100
        country:
          type: string
          default: ''
          maxLength: 8
        timeZone:
          type: string
          default: ''
          maxLength: 64
      required:
      - idToken
    Statement:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        startDate:
          type: string
          format: date
        endDate:
          type: string
          format: date
        openingCents:
          type: integer
        inflowCents:
          type: integer
        outflowCents:
          type: integer
          description: Zero or negative.
        closingCents:
          type: integer
        entryCount:
          type: integer
      required:
      - closingCents
      - endDate
      - entryCount
      - inflowCents
      - openingCents
      - outflowCents
      - startDate
    StepUp:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        stepUpToken:
          type: string
          readOnly: true
      required:
      - stepUpToken
    StepUpRequest:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        deviceSecret:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 100
      required:
      - deviceSecret
    TimeOff:
      type: object
      description: Renders a model. Its fields are read-only, so the schema marks
        each as always present.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        contractId:
          type: string
          format: uuid
          readOnly: true
        employerName:
          type: string
          readOnly: true
        leaveType:
          enum:
          - annual
          - sick
          - unpaid
          - other
          type: string
          x-spec-enum-id: e28fc9c8cbaf2654
          readOnly: true
        status:
          enum:
          - pending
          - approved
          - rejected
          - cancelled
          type: string
          x-spec-enum-id: b391b6736d09c105
          readOnly: true
        startDate:
          type: string
          format: date
          readOnly: true
        endDate:
          type: string
          format: date
          readOnly: true
        halfDay:
          type: boolean
          readOnly: true
        days:
          type: number
          format: double
          readOnly: true
          description: Working days, a multiple of 0.5.
        note:
          type: string
          readOnly: true
          maxLength: 1000
        reviewerNote:
          type: string
          readOnly: true
          maxLength: 1000
        submittedAt:
          type: string
          format: date-time
          readOnly: true
          description: Time of the latest edit.
        reviewedAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
          description: A cancelled request has it only if an admin revoked it.
      required:
      - contractId
      - days
      - employerName
      - endDate
      - halfDay
      - id
      - leaveType
      - note
      - reviewedAt
      - reviewerNote
      - startDate
      - status
      - submittedAt
    TimelineStep:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        title:
          type: string
        state:
          enum:
          - done
          - current
          - upcoming
          - failed
          type: string
          x-spec-enum-id: e7dce3c74df0e3b9
        occurredAt:
          type: string
          format: date-time
          nullable: true
        expectedOn:
          type: string
          format: date
          nullable: true
      required:
      - expectedOn
      - occurredAt
      - state
      - title
    Transaction:
      type: object
      description: Renders a model. Its fields are read-only, so the schema marks
        each as always present.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        type:
          enum:
          - payroll_in
          - card_spend
          - withdrawal
          - insurance_premium
          - refund
          - fee
          type: string
          x-spec-enum-id: 3e0a5599d3a6651c
          readOnly: true
        status:
          enum:
          - pending
          - processing
          - completed
          - failed
          - reversed
          type: string
          x-spec-enum-id: 79992b2df2999e63
          readOnly: true
        statusText:
          type: string
          readOnly: true
        amountCents:
          type: integer
          maximum: 9223372036854775807
          minimum: -9223372036854775808
          format: int64
          readOnly: true
          description: Negative for an outflow.
        counterparty:
          type: string
          readOnly: true
          description: 'Never personal data: the ledger outlives deletion.'
        failureReason:
          type: string
          readOnly: true
        foreignAmount:
          type: string
          nullable: true
          readOnly: true
        foreignCurrency:
          type: string
          readOnly: true
          description: Currency at the counterparty.
        createdAt:
          type: string
          format: date-time
          readOnly: true
        settledAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - amountCents
      - counterparty
      - createdAt
      - failureReason
      - foreignAmount
      - foreignCurrency
      - id
      - settledAt
      - status
      - statusText
      - type
    TransactionDetail:
      type: object
      description: Renders a model. Its fields are read-only, so the schema marks
        each as always present.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        type:
          enum:
          - payroll_in
          - card_spend
          - withdrawal
          - insurance_premium
          - refund
          - fee
          type: string
          x-spec-enum-id: 3e0a5599d3a6651c
          readOnly: true
        status:
          enum:
          - pending
          - processing
          - completed
          - failed
          - reversed
          type: string
          x-spec-enum-id: 79992b2df2999e63
          readOnly: true
        statusText:
          type: string
          readOnly: true
        amountCents:
          type: integer
          maximum: 9223372036854775807
          minimum: -9223372036854775808
          format: int64
          readOnly: true
          description: Negative for an outflow.
        counterparty:
          type: string
          readOnly: true
          description: 'Never personal data: the ledger outlives deletion.'
        failureReason:
          type: string
          readOnly: true
        foreignAmount:
          type: string
          nullable: true
          readOnly: true
        foreignCurrency:
          type: string
          readOnly: true
          description: Currency at the counterparty.
        createdAt:
          type: string
          format: date-time
          readOnly: true
        settledAt:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        feeCents:
          type: integer
          description: Only a withdrawal has a fee, and a failed one has had it refunded.
          readOnly: true
        timeline:
          type: array
          items:
            $ref: '#/components/schemas/TimelineStep'
          readOnly: true
        withdrawal:
          allOf:
          - $ref: '#/components/schemas/Withdrawal'
          readOnly: true
          nullable: true
        cardSpend:
          allOf:
          - $ref: '#/components/schemas/CardSpendSummary'
          readOnly: true
          nullable: true
        payslipId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        original:
          allOf:
          - $ref: '#/components/schemas/Transaction'
          readOnly: true
          nullable: true
        refunds:
          type: array
          items:
            $ref: '#/components/schemas/Transaction'
          readOnly: true
      required:
      - amountCents
      - cardSpend
      - counterparty
      - createdAt
      - failureReason
      - feeCents
      - foreignAmount
      - foreignCurrency
      - id
      - original
      - payslipId
      - refunds
      - settledAt
      - status
      - statusText
      - timeline
      - type
      - withdrawal
    UnmaskedDestination:
      type: object
      description: Renders a model. Its fields are read-only, so the schema marks
        each as always present.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        type:
          enum:
          - bank
          - wise
          - paypal
          - payoneer
          - crypto
          type: string
          x-spec-enum-id: fb30feadba4f0151
          readOnly: true
        label:
          type: string
          readOnly: true
          maxLength: 60
        currency:
          type: string
          readOnly: true
          maxLength: 4
        summary:
          type: string
          readOnly: true
        verified:
          type: boolean
          readOnly: true
          description: The details are valid and no payout to them has been refused.
        createdAt:
          type: string
          format: date-time
          readOnly: true
        details:
          allOf:
          - $ref: '#/components/schemas/DestinationDetails'
          readOnly: true
      required:
      - createdAt
      - currency
      - details
      - id
      - label
      - summary
      - type
      - verified
    UnreadCount:
      type: object
      description: |-
        Declares fields in snake_case and exposes them in camelCase.

        `validated_data` keeps the snake_case keys. DRF looks up `validate_<field>` by the camelCase
        name, so validate a field of several words with a validator or in `validate`.
      properties:
        unreadCount:
          type: integer
          maximum: 100
      required:
      - unreadCount
    UnsignedContract:
      type: object
      description: Renders a model. Its fields are read-only, so the schema marks
        each as always present.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        role:
          type: string
          readOnly: true
          maxLength: 200
        employerName:
          type: string
          readOnly: true
      required:
      - employerName
      - id
      - role
    User:
      type: object
      description: Renders a model. Its fields are read-only, so the schema marks
        each as always present.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
          description: In lower case.
          maxLength: 254
        isEmailConfirmed:
          type: boolean
          readOnly: true
          description: Google is authoritative for the address, or a link confirmed
            it.
        fullName:
          type: string
          readOnly: true
          maxLength: 200
        country:
          type: string
          readOnly: true
          maxLength: 2
        timeZone:
          type: string
          readOnly: true
          maxLength: 64
        themePref:
          enum:
          - system
          - light
          - dark
          type: string
          x-spec-enum-id: 37a5dcfe86772478
          readOnly: true
        deletionStatus:
          enum:
          - none
          - requested
          - processing
          - done
          type: string
          x-spec-enum-id: d59dd20a017a3435
          readOnly: true
        suspensionReason:
          type: string
          readOnly: true
          description: If set, withdrawals and card spends are refused.
          maxLength: 300
        supportEmail:
          type: string
          readOnly: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - country
      - createdAt
      - deletionStatus
      - email
      - fullName
      - id
      - isEmailConfirmed
      - supportEmail
      - suspensionReason
      - themePref
      - timeZone
    Wallet:
      type: object
      description: Renders a model. Its fields are read-only, so the schema marks
        each as always present.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        currency:
          type: string
          readOnly: true
          default: USD
        availableCents:
          type: integer
          readOnly: true
        pendingCents:
          type: integer
          readOnly: true
        updatedAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - availableCents
      - currency
      - id
      - pendingCents
      - updatedAt
    Withdrawal:
      type: object
      description: Renders a model. Its fields are read-only, so the schema marks
        each as always present.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        transactionId:
          type: string
          format: uuid
          readOnly: true
        reference:
          type: string
          readOnly: true
        status:
          enum:
          - pending
          - processing
          - completed
          - failed
          - reversed
          type: string
          x-spec-enum-id: 79992b2df2999e63
          readOnly: true
        destinationId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        destinationType:
          enum:
          - bank
          - wise
          - paypal
          - payoneer
          - crypto
          type: string
          x-spec-enum-id: fb30feadba4f0151
          readOnly: true
        destinationSummary:
          type: string
          readOnly: true
        sourceCents:
          type: integer
          maximum: 9223372036854775807
          minimum: -9223372036854775808
          format: int64
          readOnly: true
        feeCents:
          type: integer
          maximum: 9223372036854775807
          minimum: -9223372036854775808
          format: int64
          readOnly: true
        rate:
          type: string
          format: decimal
          readOnly: true
          description: Units of the target currency per US dollar.
        targetCurrency:
          type: string
          readOnly: true
          maxLength: 4
        targetAmount:
          type: string
          readOnly: true
        quoteExpiresAt:
          type: string
          format: date-time
          readOnly: true
        expectedOn:
          type: string
          format: date
          readOnly: true
        isOverdue:
          type: boolean
          readOnly: true
        payoutReference:
          type: string
          readOnly: true
          description: The payout service's reference or transaction hash.
          maxLength: 200
        returnedCents:
          type: integer
          maximum: 9223372036854775807
          minimum: -9223372036854775808
          format: int64
          readOnly: true
          nullable: true
        createdAt:
          type: string
          format: date-time
          readOnly: true
      required:
      - createdAt
      - destinationId
      - destinationSummary
      - destinationType
      - expectedOn
      - feeCents
      - id
      - isOverdue
      - payoutReference
      - quoteExpiresAt
      - rate
      - reference
      - returnedCents
      - sourceCents
      - status
      - targetAmount
      - targetCurrency
      - transactionId
  securitySchemes:
    sessionToken:
      type: http
      scheme: bearer
      bearerFormat: JWT
